import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchXIcon } from '@/components/icons';
import { Screen } from '@/components/screen/Screen';
import { useAppNavigation } from '@/navigation/types';

/** Replaces a screen whose item was deleted while it was open, or before a reminder was tapped. */
export function MissingItemScreen({ noun }: { noun: 'book' | 'meeting' | 'poll' }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="" titleMode="custom">
      <EmptyState
        icon={SearchXIcon}
        title={`This ${noun} was deleted`}
        message="Someone in the club removed it."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
