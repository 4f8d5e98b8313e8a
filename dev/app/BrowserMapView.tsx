import { type MouseEvent, useId } from 'react';
import { colours, tones } from '@/constants/theme';
import type { MapViewProps } from '@/services/Device';

const DEGREES_A_PIXEL = 0.00003;

/** A drawing of made-up streets, which slides under the pin as a map would. */
export function BrowserMapView({ pin, onMovePin }: MapViewProps) {
  const patternId = useId();
  function movePin({ clientX, clientY, currentTarget }: MouseEvent) {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    onMovePin?.({
      lat: pin.lat - (clientY - y - height / 2) * DEGREES_A_PIXEL,
      lng: pin.lng + (clientX - x - width / 2) * DEGREES_A_PIXEL,
    });
  }
  const shift = `translate(${(-pin.lng % 0.1) / DEGREES_A_PIXEL} ${(pin.lat % 0.1) / DEGREES_A_PIXEL})`;
  return (
    <svg role="img" aria-label="Stand-in map" width="100%" height="100%" onClick={movePin}>
      <pattern
        id={patternId}
        width="240"
        height="180"
        patternUnits="userSpaceOnUse"
        patternTransform={`${shift} rotate(-14)`}
      >
        <rect width="240" height="180" fill={tones.neutral.fill} />
        <rect x="92" y="66" width="76" height="54" rx="10" fill={tones.good.fill} />
        <path
          d="M0 60h240M0 126h174M86 0v180M174 0v180M30 60v66"
          stroke={colours.card}
          strokeWidth="5"
        />
        <path d="M0 6h240M234 0v180" stroke={colours.card} strokeWidth="12" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      <svg x="50%" y="50%" overflow="visible">
        <path d="M0 0c-8-12-14-18-14-26a14 14 0 0 1 28 0c0 8-6 14-14 26z" fill={colours.primary} />
        <circle cy="-26" r="5" fill={colours.ball} />
      </svg>
    </svg>
  );
}
