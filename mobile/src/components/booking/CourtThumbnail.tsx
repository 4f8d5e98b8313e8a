import Svg, { Path, Rect } from 'react-native-svg';
import { colours } from '@/constants/theme';

/** A court from above, at the size of an avatar. */
export function CourtThumbnail() {
  return (
    <Svg aria-hidden width={40} height={40} viewBox="0 0 40 40" fill="none">
      <Rect width={40} height={40} rx={10} fill={colours.court} />
      <Path
        d="M11 6h18v28H11zM11 12h18M11 28h18M20 12v16"
        stroke={colours.onDarkLine}
        strokeWidth={1.25}
      />
      <Path d="M8 20h24" stroke={colours.onDark} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
