import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { CheckIcon } from '@/components/icons';
import type { Book } from '@/domain/books/selectBooks';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/dimensions';
import { BookRow } from '../books/BookRow';

type Props = { clubId: string; book: Book; isSelected: boolean; onToggle: () => void };

export function CandidateRow({ clubId, book, isSelected, onToggle }: Props): ReactElement {
  const styles = useStyles();
  return (
    <BookRow
      clubId={clubId}
      book={book}
      role="checkbox"
      aria-checked={isSelected}
      onPress={onToggle}
      trailing={
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon icon={CheckIcon} size={16} color="onAccent" />}
        </View>
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cover,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
