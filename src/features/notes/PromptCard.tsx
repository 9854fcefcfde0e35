import type { ReactElement } from 'react';
import { DraggableCard } from '@/components/DraggableCard';
import { ListRow } from '@/components/ListRow';
import { getMoveOptions, toAccessibilityActions } from '@/components/reordering';
import { useSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import type { Prompt } from '@/domain/notes/selectNotes';
import { useAppNavigation } from '@/navigation/types';
import { useActions } from '@/state/RuntimeContext';
import { usePerson } from '../members/usePerson';
import { useEditOptions } from './useEditOptions';

type Props = {
  clubId: string;
  prompt: Prompt;
  prompts: Prompt[];
  isActive: boolean;
  onDragStart: () => void;
  onReorder: (prompts: Prompt[]) => void;
};

export function PromptCard({
  clubId,
  prompt,
  prompts,
  isActive,
  onDragStart,
  onReorder,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const { deletePrompt } = useActions();
  const author = usePerson(clubId, prompt.authorId);
  const { bookId, id: promptId } = prompt;
  const index = prompts.findIndex(({ id }) => id === promptId);
  const options = [
    ...getMoveOptions(prompts, index, onReorder),
    ...useEditOptions(clubId, {
      noun: 'prompt',
      item: prompt,
      onEdit: () => navigation.navigate('PromptForm', { clubId, bookId, promptId }),
      onDelete: () => deletePrompt(clubId, bookId, promptId),
    }),
  ];

  return (
    <DraggableCard isActive={isActive} onDragStart={onDragStart}>
      <ListRow
        title={prompt.text}
        subtitle={author.label}
        leading={<Text variant="figure">{index + 1}</Text>}
        {...toAccessibilityActions(options)}
        onPress={() => sheet.show({ title: `Prompt ${index + 1}`, message: prompt.text, options })}
      />
    </DraggableCard>
  );
}
