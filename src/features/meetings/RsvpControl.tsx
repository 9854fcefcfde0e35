import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { CheckIcon } from '@/components/icons';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listMembersByAnswer, type RsvpAnswer } from '@/domain/meetings/selectMeetings';
import type { ZoneRecords } from '@/domain/records/ZoneRecords';
import { useActions, useClubValue } from '@/state/RuntimeContext';
import { reportErrors } from '../common/reportErrors';

export const RSVP_OPTIONS: { value: RsvpAnswer; label: string }[] = [
  { value: 'going', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: 'Not going' },
];

type Props = { clubId: string; meetingId: string; showsCounts?: boolean };

export function RsvpControl({ clubId, meetingId, showsCounts }: Props): ReactElement {
  const { answerMeeting } = useActions();
  const answer = useClubValue(
    clubId,
    (records, userId) => records.rsvp.get(meetingId)?.get(userId)?.answer,
  );
  const counts = useClubValue(
    clubId,
    useShallow((records: ZoneRecords) =>
      RSVP_OPTIONS.map(({ value }) => listMembersByAnswer(records, meetingId, value).length),
    ),
  );
  return (
    <SegmentedControl
      label="Your RSVP"
      value={answer}
      onChange={(value) => reportErrors(answerMeeting(clubId, meetingId, value))}
      options={RSVP_OPTIONS.map(({ value, label }, index) => ({
        value,
        label: showsCounts ? `${label} ${counts[index]}` : label,
        icon: value === answer ? CheckIcon : undefined,
      }))}
    />
  );
}
