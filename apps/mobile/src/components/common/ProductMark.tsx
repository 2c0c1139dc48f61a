import { productMark } from '@race-story/core';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palette } from '../../styles/theme';

export function ProductMark({ size }: { size: number }) {
  const { size: side, cornerRadius, path, strokeWidth, dot } = productMark;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`} aria-hidden>
      <Rect width={side} height={side} rx={cornerRadius} fill={palette.navy} />
      <Path d={path} fill="none" stroke={palette.lime} strokeWidth={strokeWidth} strokeLinecap="round" />
      <Circle cx={dot.x} cy={dot.y} r={dot.r} fill={palette.white} />
    </Svg>
  );
}
