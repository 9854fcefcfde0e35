import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '@/components/FormTextField';
import { MAX_PROMPT_LENGTH, promptTextSchema } from '@/domain/notes/promptCommands';
import { DeletedWhileEditingBanner } from '@/features/common/DeletedWhileEditingBanner';
import { FormScreen, useSchemaForm } from '@/features/common/FormScreen';
import type { RouteProps } from '@/navigation/types';
import { createId } from '@/state/createId';
import { useActions, useClubValue } from '@/state/RuntimeContext';

const formSchema = z.object({ text: promptTextSchema });

export function PromptFormScreen({ route }: RouteProps<'PromptForm'>): ReactElement {
  const { clubId, bookId, promptId: editedPromptId } = route.params;
  const { createPrompt, updatePrompt } = useActions();
  const [promptId] = useState(() => editedPromptId ?? createId());
  const prompt = useClubValue(clubId, (records) => records.prompt.get(bookId)?.get(promptId));
  const form = useSchemaForm(formSchema, { text: prompt?.text ?? '' });
  const savePrompt = editedPromptId ? updatePrompt : createPrompt;

  return (
    <FormScreen
      title={editedPromptId ? 'Edit prompt' : 'New prompt'}
      form={form}
      submitLabel="Save prompt"
      onSubmit={({ text }) => savePrompt(clubId, bookId, promptId, text)}
    >
      {editedPromptId && !prompt && <DeletedWhileEditingBanner noun="prompt" />}
      <FormTextField
        name="text"
        label="Prompt"
        placeholder="What would you like to talk about?"
        hint="Everyone in the club sees discussion prompts."
        autoFocus
        minHeight={120}
        limit={MAX_PROMPT_LENGTH}
      />
    </FormScreen>
  );
}
