import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAR_VALUES } from '@/domain/books/ratings';
import { formatCount } from '@/domain/formatText';
import { radii, sizes } from '@/theme/dimensions';
import { Icon } from './Icon';
import { StarIcon } from './icons';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const averageFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatRating(rating: number | null): string {
  return rating === null ? '–' : averageFormat.format(rating);
}

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon
      icon={StarIcon}
      size={size}
      isFilled={isFilled}
      color={isFilled ? 'rating' : 'borderStrong'}
    />
  );
}

/** A read-only rating. The compact form has one star. */
export function RatingSummary({
  rating,
  isCompact,
}: {
  rating: number;
  isCompact?: boolean;
}): ReactElement {
  return (
    <Row gap="xs" accessible role="img" aria-label={`Rated ${formatRating(rating)} of 5`}>
      {(isCompact ? [1] : STAR_VALUES).map((value) => (
        <Star key={value} size={15} isFilled={value <= Math.round(rating)} />
      ))}
      <Text variant="figure" color="textPrimary" style={styles.figure}>
        {formatRating(rating)}
      </Text>
    </Row>
  );
}

/** Pressing the selected star again clears the rating. */
export function RatingInput({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (stars: number | null) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Your rating" style={styles.input}>
      {STAR_VALUES.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === value}
          onPress={() => onChange(stars === value ? null : stars)}
          style={styles.star}
        >
          <Star size={28} isFilled={stars <= (value ?? 0)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { marginLeft: 2 },
  input: { flexDirection: 'row', marginLeft: -8 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
