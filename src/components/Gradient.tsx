import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

type Props = {
  from: string;
  /** Without `to`, `from` fades out. */
  to?: string;
  opacity?: number;
  /** The end point, as fractions of the width and height. The start is the top left corner. */
  end: { x: number; y: number };
};

/** Fills its parent, behind the parent's other children. */
export function Gradient({ from, to, opacity = 1, end }: Props): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.fill}>
      {/* A percentage-sized Rect keeps its first size on a phone, so the view box is stretched instead. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={end.x} y2={end.y}>
            <Stop offset={0} stopColor={from} stopOpacity={opacity} />
            <Stop offset={1} stopColor={to ?? from} stopOpacity={to ? opacity : 0} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
