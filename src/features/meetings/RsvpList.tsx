import type { ReactElement } from 'react';
import { AvatarStack } from '@/components/Avatar';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toPerson } from '@/domain/clubs/selectClub';
import { formatList } from '@/domain/formatText';
import { listMembersByAnswer } from '@/domain/meetings/selectMeetings';
import { useClubContext } from '@/state/RuntimeContext';
import { spacing } from '@/theme/dimensions';
import { RSVP_OPTIONS } from './RsvpControl';

/** The names behind each answer. */
export function RsvpList({
  clubId,
  meetingId,
}: {
  clubId: string;
  meetingId: string;
}): ReactElement {
  const { records } = useClubContext(clubId);
  const groups = [...RSVP_OPTIONS, { value: undefined, label: 'No answer' }]
    .map(({ value, label }) => ({ label, members: listMembersByAnswer(records, meetingId, value) }))
    .filter(({ members }) => members.length > 0);
  return (
    <Section title="RSVPs">
      <RowGroup>
        {groups.map(({ label, members }) => (
          <Column key={label} style={{ padding: spacing.md }}>
            <Row spread>
              <Text variant="button">
                {label} · {members.length}
              </Text>
              <AvatarStack members={members} />
            </Row>
            <Text variant="caption">
              {formatList(members.map((member) => toPerson(member).name))}
            </Text>
          </Column>
        ))}
      </RowGroup>
    </Section>
  );
}
