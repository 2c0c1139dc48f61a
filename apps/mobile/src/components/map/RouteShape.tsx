import {
  fitCamera,
  lineEnds,
  linePath,
  palette,
  projectLine,
  routeStroke,
  toScreen,
  type RouteLine,
} from '@race-story/core';
import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { CasedLine } from './LineSheet';

interface Props {
  line: Pick<RouteLine, 'lat' | 'lon'>;
  width: number;
  height: number;
  color?: string;
  casingColor?: string;
  strokeWidth?: number;
}

/** The route's outline alone, as large as fits, with a dot at each end. */
export const RouteShape = memo(function RouteShape({ line, width, height, ...stroke }: Props) {
  const size = { width, height };
  const dotRadius = (stroke.strokeWidth ?? routeStroke.line) * 1.5;
  const projected = projectLine(line);
  const camera = fitCamera(projected, size, dotRadius * 1.5);
  const ends = lineEnds(projected);
  const dots = ends
    ? [
        { ...ends.finish, fill: palette.navy },
        { ...ends.start, fill: palette.green },
      ]
    : [];
  return (
    <Svg {...size} aria-hidden>
      {ends && <CasedLine path={linePath(projected, camera, size)} {...stroke} />}
      {dots.map(({ x, y, fill }) => {
        const at = toScreen(camera, size, x, y);
        return (
          <Circle
            key={fill}
            cx={at.x}
            cy={at.y}
            r={dotRadius}
            fill={fill}
            stroke={palette.white}
            strokeWidth={dotRadius / 3}
          />
        );
      })}
    </Svg>
  );
});
