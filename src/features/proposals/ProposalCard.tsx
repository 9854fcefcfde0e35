import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { COVER_WIDTHS } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { EllipsisIcon } from '@/components/icons';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Book } from '@/domain/books/selectBooks';
import { useAppNavigation } from '@/navigation/types';
import { sizes, spacing } from '@/theme/dimensions';
import { BookCaption } from '../books/BookTexts';
import { ClubBookCover } from '../books/ClubBookCover';
import { useBookControls } from '../books/useBookControls';
import { Byline } from '../members/Byline';

export const ProposalCard = memo(function ProposalCard({
  clubId,
  book,
}: {
  clubId: string;
  book: Book;
}): ReactElement {
  const navigation = useAppNavigation();
  const { status, isInPoll, isOwner, canEdit, showMenu, pickDirectly, restoreBook } =
    useBookControls(clubId, book);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Book', { clubId, bookId: book.id })}
        style={styles.summary}
      >
        <ClubBookCover clubId={clubId} book={book} size="medium" />
        <Column fill gap="xs">
          <Column style={canEdit && styles.besideMenu}>
            <Text variant="itemTitle" numberOfLines={2}>
              {book.title}
            </Text>
            <BookCaption book={book} />
          </Column>
          {book.pitch !== '' && (
            <Text numberOfLines={2} style={styles.pitch}>
              {book.pitch}
            </Text>
          )}
        </Column>
      </Touchable>
      <Row wrap style={styles.footer}>
        <View style={styles.belowCover}>{isInPoll && <Badge label="In poll" tone="accent" />}</View>
        <Row fill style={styles.proposer}>
          <Byline clubId={clubId} memberId={book.proposerId} />
        </Row>
        {isOwner && status === 'proposed' && (
          <Button
            label="Pick directly"
            accessibilityLabel={`Pick directly: ${book.title}`}
            variant="text"
            isCompact
            onPress={pickDirectly}
          />
        )}
        {canEdit && status === 'withdrawn' && (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${book.title}`}
            variant="text"
            isCompact
            onPress={restoreBook}
          />
        )}
      </Row>
      {canEdit && (
        <View style={styles.menu}>
          <IconButton
            icon={EllipsisIcon}
            label={`Options for ${book.title}`}
            isPlain
            onPress={showMenu}
          />
        </View>
      )}
    </Card>
  );
});

const PADDING = 14;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: spacing.md },

  summary: { flexDirection: 'row', gap: PADDING, padding: PADDING, paddingBottom: 0 },
  besideMenu: { paddingRight: spacing.xl + spacing.xs },
  pitch: { fontSize: 14, lineHeight: 20 },
  footer: {
    minHeight: sizes.touchTarget,
    rowGap: 0,
    paddingLeft: PADDING,
    paddingRight: spacing.lg,
  },
  belowCover: {
    minWidth: COVER_WIDTHS.medium,
    marginRight: PADDING - spacing.sm,
    alignItems: 'center',
  },
  proposer: { minWidth: 64 },
  menu: { position: 'absolute', top: 2, right: 2 },
});
