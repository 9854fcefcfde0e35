import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DraggableCard } from '@/components/DraggableCard';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { CircleMinusIcon, CirclePlusIcon, InfoIcon } from '@/components/icons';
import { getMoveOptions, toAccessibilityActions } from '@/components/reordering';
import { useSheet, type SheetOption } from '@/components/sheet/SheetContext';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Book } from '@/domain/books/selectBooks';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/dimensions';
import { BookRow } from '../books/BookRow';
import { BookPitch } from '../books/BookTexts';
import { describeBook } from '../books/describeBook';
import { Byline } from '../members/Byline';

type Props = { clubId: string; book: Book; ranking: Book[]; onChange: (ranking: Book[]) => void };

function usePitchSheet(clubId: string, book: Book): (options: SheetOption[]) => void {
  const sheet = useSheet();
  return (options) =>
    sheet.show({
      title: book.title,
      message: describeBook(book),
      content: (
        <Column gap="sm">
          <BookPitch book={book} />
          <Byline clubId={clubId} memberId={book.proposerId} />
        </Column>
      ),
      options,
    });
}

export function RankedRow({
  clubId,
  book,
  ranking,
  onChange,
  isActive,
  onDragStart,
}: Props & { isActive: boolean; onDragStart: () => void }): ReactElement {
  const styles = useStyles();
  const showPitch = usePitchSheet(clubId, book);
  const index = ranking.findIndex(({ id }) => id === book.id);
  const options = [
    ...getMoveOptions(ranking, index, onChange),
    {
      label: 'Remove from ranking',
      icon: CircleMinusIcon,
      onPress: () => onChange(ranking.filter(({ id }) => id !== book.id)),
    },
  ];
  return (
    <DraggableCard isActive={isActive} onDragStart={onDragStart}>
      <BookRow
        clubId={clubId}
        book={book}
        aria-label={`Choice ${index + 1}: ${book.title}`}
        accessibilityHint="Shows the pitch"
        {...toAccessibilityActions(options)}
        onPress={() => showPitch(options)}
        leading={
          <View style={styles.rank}>
            <Text variant="button" color="onAccent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
        }
      />
    </DraggableCard>
  );
}

export function UnrankedRow({ clubId, book, ranking, onChange }: Props): ReactElement {
  const styles = useStyles();
  const showPitch = usePitchSheet(clubId, book);
  const addToRanking = (): void => onChange([...ranking, book]);
  return (
    <View style={styles.unranked}>
      <BookRow
        clubId={clubId}
        book={book}
        aria-label={`Rank ${book.title}`}
        onPress={addToRanking}
        leading={<Icon icon={CirclePlusIcon} size={RANK_SIZE} color="accentText" />}
        accessory={
          <IconButton
            icon={InfoIcon}
            label={`Pitch for ${book.title}`}
            isPlain
            onPress={() =>
              showPitch([{ label: 'Add to ranking', icon: CirclePlusIcon, onPress: addToRanking }])
            }
          />
        }
      />
    </View>
  );
}

const RANK_SIZE = 28;

const useStyles = createStyles((colors) => ({
  rank: {
    width: RANK_SIZE,
    height: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  unranked: {
    borderRadius: radii.group,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
}));
