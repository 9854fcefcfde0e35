import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  FormProvider,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/components/Button';
import type { IconType } from '@/components/Icon';
import { Screen } from '@/components/screen/Screen';
import { Column } from '@/components/Stack';
import { spacing } from '@/theme/dimensions';
import { reportErrors } from './reportErrors';
import { useDiscardGuard } from './useDiscardGuard';

/** A form validated by a domain schema. `initialValues` is read once, so a sync never replaces typing. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  initialValues: Values,
): UseFormReturn<Values> {
  return useForm<Values>({
    resolver: zodResolver(schema as z.ZodType<FieldValues, Values>, undefined, {
      raw: true,
    }) as Resolver<Values>,
    defaultValues: initialValues as DefaultValues<Values>,
    mode: 'onTouched',
  });
}

type Props<Values extends FieldValues> = {
  title: string;
  form: UseFormReturn<Values>;
  /** `null` hides the submit button. */
  submitLabel: string | null;
  submitIcon?: IconType;
  onSubmit: (values: Values) => Promise<void>;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSaved?: () => void;
  children: ReactNode;
};

/** A full-screen form. A failed save is reported, and the input stays. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  submitIcon,
  onSubmit,
  onSaved,
  children,
}: Props<Values>): ReactElement {
  const navigation = useNavigation();
  const markSaved = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveValues(values: Values): Promise<void> {
    if (!(await reportErrors(onSubmit(values)))) return;
    markSaved();
    if (onSaved) onSaved();
    else navigation.goBack();
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        titleMode="compact"
        backButton="close"
        footer={
          submitLabel && (
            <Button
              label={submitLabel}
              {...(submitIcon && { icon: submitIcon })}
              onPress={() => form.handleSubmit(saveValues)()}
            />
          )
        }
      >
        <Column gap="lg" style={styles.fields}>
          {children}
        </Column>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, paddingTop: spacing.xs },
});
