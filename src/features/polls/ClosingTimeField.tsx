import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column } from '@/components/Stack';
import { getClosingTimeError } from '@/domain/polls/pollCommands';
import type { Poll } from '@/domain/polls/selectPolls';
import { useActions, useNow } from '@/state/RuntimeContext';
import { DateField } from '../common/DateField';
import { reportErrors } from '../common/reportErrors';

type Props = { value: number | null; onChange: (value: number | null) => void };

export function ClosingTimeField({ value, onChange }: Props): ReactElement {
  const now = useNow();
  const initialValue = setHours(startOfDay(addDays(now, 3)), 20).getTime();
  return (
    <DateField
      label="Closing time"
      isOptional
      mode="datetime"
      range="future"
      value={value}
      onChange={onChange}
      error={getClosingTimeError(value, now)}
      empty={{ label: 'When you close it', initialValue, onClear: () => onChange(null) }}
    />
  );
}

/** The content of the sheet that changes an open poll's closing time. */
export function ClosingTimeForm({ clubId, poll }: { clubId: string; poll: Poll }): ReactElement {
  const sheet = useSheet();
  const { setPollClosingTime } = useActions();
  const [closesAt, setClosesAt] = useState(poll.closesAt);

  async function saveClosingTime(): Promise<void> {
    if (await reportErrors(setPollClosingTime(clubId, poll.id, closesAt))) sheet.close();
  }

  return (
    <Column gap="lg">
      <ClosingTimeField value={closesAt} onChange={setClosesAt} />
      <Button label="Save closing time" onPress={saveClosingTime} />
    </Column>
  );
}
