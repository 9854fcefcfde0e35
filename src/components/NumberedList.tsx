import type { ReactElement } from 'react';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <RowGroup>
      {items.map((item, index) => (
        <ListRow key={index} title={item} leading={<Text variant="figure">{index + 1}</Text>} />
      ))}
    </RowGroup>
  );
}
