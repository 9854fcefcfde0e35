import { useEffect, useEffectEvent } from 'react';
import { useSheet } from '@/components/sheet/SheetContext';
import { CLUB_LIMITS, displayNameSchema } from '@/domain/clubs/clubInput';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { SingleFieldForm } from '../common/SingleFieldForm';

function useOwnDisplayName(clubId: string): string | undefined {
  return useClubValue(clubId, (records, userId) => records.member.get(userId)?.displayName);
}

/** Returns the function that opens the sheet for the user's name in the club. */
export function useDisplayNameSheet(clubId: string): () => void {
  const sheet = useSheet();
  const { setDisplayName } = useActions();
  const displayName = useOwnDisplayName(clubId) ?? '';
  return () =>
    sheet.show({
      title: 'What should the club call you?',
      message: 'Members see this name on your proposals, notes and RSVPs.',
      content: (
        <SingleFieldForm
          label="Your name"
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          limit={CLUB_LIMITS.displayName}
          schema={displayNameSchema}
          initialValue={displayName}
          button={{ label: 'Save name' }}
          onSubmit={(name) => setDisplayName(clubId, name)}
        />
      ),
    });
}

/** Asks for a name when the user opens a club in which they have none. */
export function useDisplayNamePrompt(clubId: string): void {
  const isMissing = useOwnDisplayName(clubId) === '';
  const showSheet = useEffectEvent(useDisplayNameSheet(clubId));
  useEffect(() => {
    if (isMissing) showSheet();
  }, [isMissing]);
}
