import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette, radius } from '../../styles/theme';

const COURSE = 'M34 122c30 6 44-2 58-20s34-22 56-6 44 28 66 12 24-34 50-32 30 8 58-20';
const HEART = 'M22 27c-8-5-10-9-10-12a5 5 0 0 1 10-2a5 5 0 0 1 10 2c0 3-2 7-10 12z';

/** A route with a photo and a cheer popping up along it. */
export function WelcomePicture() {
  return (
    <Svg width="100%" height={156} viewBox="0 0 358 156" aria-hidden>
      <Rect width={358} height={156} rx={radius.popup} fill={palette.navy} />
      <Path
        d="M0 132l52-30 46 22 62-42 58 38 54-26 86 40v6a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z"
        fill={palette.navySoft}
        opacity={0.55}
      />
      <Path d={COURSE} fill="none" stroke={palette.lime} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={34} cy={122} r={7} fill={palette.green} stroke={palette.white} strokeWidth={3} />
      <Circle cx={120} cy={86} r={6} fill={palette.navy} stroke={palette.white} strokeWidth={3} />
      <Circle cx={222} cy={101} r={6} fill={palette.navy} stroke={palette.white} strokeWidth={3} />
      <Circle cx={322} cy={56} r={9} fill={palette.lime} stroke={palette.white} strokeWidth={3} />
      <G transform="translate(88 18)">
        <Rect width={64} height={50} rx={8} fill={palette.white} />
        <Path d="M26 49l6 8 6-8z" fill={palette.white} />
        <Rect x={5} y={5} width={54} height={40} rx={4} fill={palette.routeAhead} />
        <Circle cx={46} cy={16} r={5} fill={palette.lime} />
        <Path d="M5 41l17-20 13 14 7-7 17 13a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4z" fill={palette.navySoft} />
      </G>
      <G transform="translate(196 44)">
        <Rect width={44} height={36} rx={8} fill={palette.white} />
        <Path d="M19 35l6 8 6-8z" fill={palette.white} />
        <Path d={HEART} fill={palette.red} />
      </G>
    </Svg>
  );
}
