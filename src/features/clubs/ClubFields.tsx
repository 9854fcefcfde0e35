import type { ReactElement } from 'react';
import { FormTextField } from '@/components/FormTextField';
import { CLUB_LIMITS } from '@/domain/clubs/clubInput';

export function ClubFields({ autoFocus = false }: { autoFocus?: boolean }): ReactElement {
  return (
    <>
      <FormTextField
        name="name"
        nextName="description"
        label="Club name"
        placeholder="What's your club called?"
        autoCapitalize="words"
        autoFocus={autoFocus}
        limit={CLUB_LIMITS.name}
      />
      <FormTextField
        name="description"
        label="Description"
        placeholder="What you read, and how often you meet"
        isOptional
        minHeight={112}
        limit={CLUB_LIMITS.description}
      />
    </>
  );
}
