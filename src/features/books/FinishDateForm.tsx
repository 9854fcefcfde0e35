import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column } from '@/components/Stack';
import { parseCalendarDate } from '@/domain/formatDates';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { DateField } from '../common/DateField';
import { reportErrors } from '../common/reportErrors';

/** The content of the sheet that corrects a finish date. */
export function FinishDateForm({
  clubId,
  bookId,
}: {
  clubId: string;
  bookId: string;
}): ReactElement {
  const sheet = useSheet();
  const { setFinishDate } = useActions();
  const finishedOn = useClubValue(clubId, (records) => records.reading.get(bookId)?.finishedOn);
  const [finishedAt, setFinishedAt] = useState(finishedOn ? parseCalendarDate(finishedOn) : 0);

  async function saveFinishDate(): Promise<void> {
    if (await reportErrors(setFinishDate(clubId, bookId, finishedAt))) sheet.close();
  }

  return (
    <Column gap="lg">
      <DateField
        label="Finished on"
        mode="date"
        range="past"
        value={finishedAt}
        onChange={setFinishedAt}
      />
      <Button label="Save date" onPress={saveFinishDate} />
    </Column>
  );
}
