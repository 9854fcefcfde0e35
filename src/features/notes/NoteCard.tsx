import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { EllipsisIcon, LockIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatPastDay } from '@/domain/formatDates';
import type { Note } from '@/domain/notes/selectNotes';
import { useAppNavigation } from '@/navigation/types';
import { useActions, useNow } from '@/state/RuntimeContext';
import { sizes, spacing } from '@/theme/dimensions';
import { Byline } from '../members/Byline';
import { useEditOptions } from './useEditOptions';

export const NoteCard = memo(function NoteCard({
  clubId,
  note,
}: {
  clubId: string;
  note: Note;
}): ReactElement {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const { deleteNote } = useActions();
  const now = useNow();
  const { bookId, id, isPrivate } = note;
  const options = useEditOptions(clubId, {
    noun: 'note',
    item: note,
    onEdit: () =>
      navigation.navigate('NoteForm', { clubId, bookId, note: { bookId, id, isPrivate } }),
    onDelete: () => deleteNote(clubId, note),
  });

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Byline
          clubId={clubId}
          memberId={note.authorId}
          detail={formatPastDay(note.createdAt, now)}
        />
        {isPrivate && <Badge label="Only you" icon={LockIcon} />}
        {options.length > 0 && (
          <View style={styles.menu}>
            <IconButton
              icon={EllipsisIcon}
              label="Note options"
              isPlain
              onPress={() =>
                sheet.show({ title: isPrivate ? 'Private note' : 'Shared note', options })
              }
            />
          </View>
        )}
      </Row>
      <Text selectable>{note.text}</Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget },
  menu: { marginRight: -spacing.md },
});
