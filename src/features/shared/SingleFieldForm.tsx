import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { Button, type ButtonProps } from '@/components/Button';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column } from '@/components/Stack';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { reportErrors } from './reportErrors';

type Props = Omit<TextFieldProps, 'value'> & {
  schema: z.ZodType<unknown, string>;
  initialValue?: string;
  button: Omit<ButtonProps, 'onPress'>;
  onSubmit: (value: string) => Promise<void>;
};

/** The content of a sheet that asks for one text. The sheet closes after a successful submit. */
export function SingleFieldForm({
  schema,
  initialValue = '',
  button,
  onSubmit,
  ...fieldProps
}: Props): ReactElement {
  const sheet = useSheet();
  const [value, setValue] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const error = schema.safeParse(value).error?.issues[0]?.message;

  async function submit(): Promise<void> {
    setHasSubmitted(true);
    if (error || isSubmitting) return;
    setIsSubmitting(true);
    if (await reportErrors(onSubmit(value))) sheet.close();
    setIsSubmitting(false);
  }

  return (
    <Column gap="lg">
      <TextField
        autoFocus
        returnKeyType="done"
        {...fieldProps}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={submit}
        error={hasSubmitted ? error : undefined}
      />
      <Button {...button} onPress={submit} />
    </Column>
  );
}
