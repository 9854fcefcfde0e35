import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { Button, type ButtonProps } from '@/components/Button';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column } from '@/components/Stack';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { MOTION_DURATION_MS } from '@/theme/dimensions';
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

  // The sheet avoids only a keyboard that opens after it has appeared.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    const timerId = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  async function submitValue(): Promise<void> {
    setHasSubmitted(true);
    if (error || isSubmitting) return;
    setIsSubmitting(true);
    if (await reportErrors(onSubmit(value))) sheet.close();
    setIsSubmitting(false);
  }

  return (
    <Column gap="lg">
      <TextField
        ref={inputRef}
        returnKeyType="done"
        {...fieldProps}
        value={value}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
        error={hasSubmitted ? error : undefined}
      />
      <Button {...button} onPress={submitValue} />
    </Column>
  );
}
