import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'value'> & {
  name: string;
  /** The field that the return key moves to. */
  nextName?: string;
};

/** A `TextField` bound to the field `name` of the enclosing `FormProvider`. */
export function FormTextField({ name, nextName, ...props }: Props): ReactElement {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...props}
    />
  );
}
