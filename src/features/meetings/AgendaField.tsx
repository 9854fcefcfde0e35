import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { CircleMinusIcon, PlusIcon } from '@/components/icons';
import { Column } from '@/components/Stack';
import { MEETING_LIMITS, type MeetingInput } from '@/domain/meetings/meetingInput';

export function AgendaField(): ReactElement {
  const { fields, append, remove } = useFieldArray<MeetingInput, 'agenda'>({ name: 'agenda' });
  const isFull = fields.length >= MEETING_LIMITS.agendaItemCount;
  const addItem = (): void => append({ text: '' });
  return (
    <Field
      label="Agenda"
      isOptional
      hint={isFull ? `An agenda has up to ${MEETING_LIMITS.agendaItemCount} items` : undefined}
    >
      <Column gap="sm">
        {fields.map(({ id }, index) => (
          <FormTextField
            key={id}
            name={`agenda.${index}.text`}
            label={`Agenda item ${index + 1}`}
            isLabelHidden
            placeholder={`Item ${index + 1}`}
            limit={MEETING_LIMITS.agendaItem}
            {...(index < fields.length - 1
              ? { nextName: `agenda.${index + 1}.text` }
              : { returnKeyType: 'done' })}
            accessory={
              <IconButton
                icon={CircleMinusIcon}
                label={`Remove agenda item ${index + 1}`}
                isPlain
                onPress={() => remove(index)}
              />
            }
          />
        ))}
        <Button
          label="Add agenda item"
          variant="secondary"
          icon={PlusIcon}
          isDisabled={isFull}
          onPress={addItem}
        />
      </Column>
    </Field>
  );
}
