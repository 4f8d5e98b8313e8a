import type { RatingPoint } from '@bwalo/core/api/profiles';
import { formatRating } from '@bwalo/core/rules/level';
import { formatDay } from '@bwalo/core/rules/time';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChangeText } from '@/components/scores/ChangeText';
import { colours, radius, space } from '@/constants/theme';
import { useOpenLink } from '@/navigation/useOpenLink';
import { Row } from '@/shared/Row';
import { Touchable } from '@/shared/Touchable';
import { ChartDrawing } from './ChartDrawing';
import { CHART_HEIGHT, layOutChart } from './chartLayout';

const describeMove = ({ before, after }: RatingPoint) =>
  `${formatRating(before)} to ${formatRating(after)}`;

/**
 * Points can be closer than a fingertip, so a tap first picks one out and names it underneath.
 * A tap on the picked point, or on its name, opens the match.
 */
export function RatingChart({ points }: { points: RatingPoint[] }) {
  const open = useOpenLink();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<number>();
  const selected = tapped ?? points.length - 1;
  const picked = points[selected];
  if (!picked) return null;
  const openMatch = () => open({ type: 'match', id: picked.matchId });
  const layout = layOutChart(points, width);

  return (
    <>
      <View
        role="group"
        aria-label="Level history"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <View aria-hidden>
              <ChartDrawing {...{ layout, width, selected }} />
            </View>
            {layout.dots.map(({ point, x }, index) => (
              <Touchable
                key={index}
                aria-label={`${formatDay(point.at)}: ${describeMove(point)}`}
                onPress={() => (index === selected ? openMatch() : setTapped(index))}
                style={[
                  styles.column,
                  {
                    left: x - layout.stepWidth / 2,
                    right: Math.max(0, width - x - layout.stepWidth / 2),
                  },
                ]}
              />
            ))}
          </>
        )}
      </View>
      <View style={styles.readout}>
        <Row
          title={`${picked.isCorrection ? 'Correction: ' : ''}${describeMove(picked)}`}
          detail={`${formatDay(picked.at)} · See match`}
          trailing={<ChangeText change={picked.after - picked.before} />}
          chevron
          onPress={openMatch}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  column: { position: 'absolute', top: 0, bottom: 0 },
  readout: {
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.background,
  },
});
