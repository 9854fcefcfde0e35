import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { MessageCircleQuestionMarkIcon } from '@/components/icons';
import { NumberedList } from '@/components/NumberedList';
import type { Prompt } from '@/domain/notes/selectNotes';

/** The prompts of a finished book, which are read-only. */
export function PastPromptList({ prompts }: { prompts: Prompt[] }): ReactElement {
  if (prompts.length === 0) {
    return (
      <EmptyState
        icon={MessageCircleQuestionMarkIcon}
        title="No prompts"
        message="The club finished this book without any. You can still add a note."
      />
    );
  }
  return <NumberedList items={prompts.map(({ text }) => text)} />;
}
