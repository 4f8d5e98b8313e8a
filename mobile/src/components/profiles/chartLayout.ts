import type { RatingPoint } from '@bwalo/core/api/profiles';
import { MAX_LEVEL, MIN_LEVEL } from '@bwalo/core/rules/level';
import { DAY, formatInMalawi, toMs } from '@bwalo/core/rules/time';

export const CHART_HEIGHT = 148;
export const PLOT = { left: 32, right: 10, top: 12, bottom: CHART_HEIGHT - 26 };

const STEPS_IN_HUNDREDTHS = [10, 20, 50, 100];
const MOST_GAPS = 3;
const DATE_LABELS = 3;

/** Round levels, evenly spaced, that enclose every rating. */
function gridLevels(ratings: number[]): number[] {
  const lowest = Math.round(Math.min(...ratings, MAX_LEVEL - 0.1) * 100);
  const highest = Math.round(Math.max(...ratings, MIN_LEVEL + 0.1) * 100);
  // Counted from level 1, so that no line falls outside the scale.
  const below = (step: number) => Math.floor((lowest - 100) / step);
  const gaps = (step: number) => Math.max(1, Math.ceil((highest - 100) / step) - below(step));
  const step = STEPS_IN_HUNDREDTHS.find((size) => gaps(size) <= MOST_GAPS) ?? 200;
  return Array.from(
    { length: gaps(step) + 1 },
    (_, line) => 1 + ((below(step) + line) * step) / 100,
  );
}

/** Places a history in a chart of this width: the rating it starts from, then a step an event. */
export function layOutChart(points: RatingPoint[], width: number) {
  const ratings = [
    ...points.slice(0, 1).map(({ before }) => before),
    ...points.map(({ after }) => after),
  ];
  const levels = gridLevels(ratings);
  const [floor, ceiling] = [Math.min(...levels), Math.max(...levels)];
  const yOf = (rating: number) =>
    PLOT.bottom - ((rating - floor) / (ceiling - floor)) * (PLOT.bottom - PLOT.top);
  const stepWidth = (width - PLOT.left - PLOT.right) / points.length;
  const xOf = (step: number) => PLOT.left + step * stepWidth;

  const line = `M${ratings.map((rating, step) => `${xOf(step)} ${yOf(rating)}`).join('L')}`;
  const dots = points.map((point, index) => ({ point, x: xOf(index + 1), y: yOf(point.after) }));

  const times = points.map(({ at }) => toMs(at));
  const pattern = Math.max(...times) - Math.min(...times) > 300 * DAY ? 'MMM yyyy' : 'd MMM';
  const every = Math.ceil(points.length / DATE_LABELS);
  const dates = dots
    .filter((_, index) => (points.length - 1 - index) % every === 0)
    .map(({ point, x }) => ({ x, label: formatInMalawi(point.at, pattern) }))
    .filter(({ label }, index, all) => label !== all[index + 1]?.label);

  return {
    line,
    area: `${line}V${PLOT.bottom}H${PLOT.left}z`,
    grid: levels.map((level) => ({ y: yOf(level), label: level.toFixed(1) })),
    dots,
    dates,
    stepWidth,
  };
}
export type ChartLayout = ReturnType<typeof layOutChart>;
