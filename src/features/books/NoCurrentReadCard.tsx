import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PlusIcon } from '@/components/icons';
import { selectBooksByStatus } from '@/domain/books/selectBooks';
import { formatCount } from '@/domain/formatText';
import { useAppNavigation } from '@/navigation/types';
import { useClubValue } from '@/state/RuntimeContext';

export function NoCurrentReadCard({
  clubId,
  onShowProposals,
}: {
  clubId: string;
  onShowProposals: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const proposalCount = useClubValue(
    clubId,
    (records) => selectBooksByStatus(records).proposed.length,
  );
  const hasProposals = proposalCount > 0;

  function proposeBook(): void {
    onShowProposals();
    navigation.navigate('BookForm', { clubId });
  }

  return (
    <Card style={{ paddingBottom: 0 }}>
      <EmptyState
        title="No current read"
        message={
          hasProposals
            ? `The club has ${formatCount(proposalCount, 'proposal')} to choose from.`
            : 'Propose a few books, then choose one together.'
        }
      >
        {hasProposals ? (
          <Button label="See proposals" onPress={onShowProposals} />
        ) : (
          <Button label="Propose a book" icon={PlusIcon} onPress={proposeBook} />
        )}
      </EmptyState>
    </Card>
  );
}
