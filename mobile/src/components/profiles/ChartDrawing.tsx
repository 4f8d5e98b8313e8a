import { Fragment } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { colours, fonts, typeScale } from '@/constants/theme';
import { CHART_HEIGHT, type ChartLayout, PLOT } from './chartLayout';

const LETTERING = {
  fill: colours.muted,
  fontFamily: fonts.medium,
  fontSize: typeScale.caption.fontSize,
};

interface Props {
  layout: ChartLayout;
  width: number;
  selected: number;
}

export function ChartDrawing({
  layout: { grid, dates, area, line, dots },
  width,
  selected,
}: Props) {
  const ball = dots[selected];
  return (
    <Svg width={width} height={CHART_HEIGHT} fill="none">
      {grid.map(({ y, label }) => (
        <Fragment key={label}>
          <Path d={`M${PLOT.left} ${y}H${width}`} stroke={colours.line} />
          <Text x={0} y={y + 4} {...LETTERING}>
            {label}
          </Text>
        </Fragment>
      ))}
      {dates.map(({ x, label }, index) => {
        const isLast = index === dates.length - 1;
        return (
          <Text
            key={x}
            x={isLast ? width : x}
            y={CHART_HEIGHT - 4}
            textAnchor={isLast ? 'end' : 'middle'}
            {...LETTERING}
          >
            {label}
          </Text>
        );
      })}
      <Path d={area} fill={colours.primary} fillOpacity={0.1} />
      <Path
        d={line}
        stroke={colours.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dots.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3}
          fill={colours.card}
          stroke={colours.primary}
          strokeWidth={2}
        />
      ))}
      {ball && (
        <>
          <Path
            d={`M${ball.x} ${ball.y}V${PLOT.bottom}`}
            stroke={colours.primary}
            strokeDasharray="2 3"
          />
          <Circle
            cx={ball.x}
            cy={ball.y}
            r={6.5}
            fill={colours.ball}
            stroke={colours.deep}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}
