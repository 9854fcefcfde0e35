import type { ReactElement, ReactNode } from 'react';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { textStyles } from '@/theme/typography';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string | undefined;
  error?: string | undefined;
};

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useInputStyles();
  useAnnouncement(error);
  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label">
          {label}
          {isOptional && <Text variant="caption"> · optional</Text>}
        </Text>
      )}
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row align="flex-start" spread>
          <Text variant="caption" color={error ? 'danger' : 'textSecondary'}>
            {error ?? hint}
          </Text>
          {counter}
        </Row>
      )}
    </Column>
  );
}

/** The box and text styles that all inputs share. */
export const useInputStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceRaised },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingVertical: 14,
    paddingRight: 14,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));
