import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { joinDetails } from '@/domain/formatText';
import { usePerson } from './usePerson';

type Props = { clubId: string; memberId: string; detail?: string };

/** Who wrote something. It takes the remaining width of its row. */
export function Byline({ clubId, memberId, detail }: Props): ReactElement {
  const person = usePerson(clubId, memberId);
  return (
    <Row style={{ flexGrow: 1, flexShrink: 1 }}>
      <Avatar person={person} size={20} />
      <Text variant="caption" numberOfLines={detail ? 2 : 1}>
        {joinDetails(person.label, detail)}
      </Text>
    </Row>
  );
}
