import {
  groundGrid,
  palette,
  routeStroke,
  TERRACE_STROKES,
  terracePath,
  type MapCamera,
  type Viewport,
} from '@race-story/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { OVERDRAW, type MapView } from './useMapView';

export const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function gridPath(camera: MapCamera, sheet: Viewport): string {
  const { spacing, x, y } = groundGrid(camera, sheet);
  let path = '';
  for (let across = x; across < sheet.width; across += spacing) {
    path += `M${Math.round(across) - OVERDRAW} ${-OVERDRAW}v${sheet.height}`;
  }
  for (let down = y; down < sheet.height; down += spacing) {
    path += `M${-OVERDRAW} ${Math.round(down) - OVERDRAW}h${sheet.width}`;
  }
  return path;
}

function Ground({ view: { projected, drawn, viewport }, sheet }: { view: MapView; sheet: Viewport }) {
  const path = terracePath(projected, drawn, viewport);
  return (
    <>
      <Path d={gridPath(drawn, sheet)} stroke={palette.mapGrid} strokeWidth={1} fill="none" />
      {TERRACE_STROKES.map(({ width, color }) => (
        <Path key={width} d={path} stroke={color} strokeWidth={width} {...ROUND_LINE} />
      ))}
    </>
  );
}

/**
 * An SVG of a map, in the viewport's pixels, with the plain ground where there are no tiles. Android keeps a
 * bitmap for every SVG, so it is never much larger than the viewport.
 */
export function LineSheet({ view, hasTiles, children }: { view: MapView; hasTiles: boolean; children: ReactNode }) {
  const sheet = { width: view.viewport.width + 2 * OVERDRAW, height: view.viewport.height + 2 * OVERDRAW };
  return (
    <Svg {...sheet} viewBox={`${-OVERDRAW} ${-OVERDRAW} ${sheet.width} ${sheet.height}`} style={styles.sheet}>
      {!hasTiles && <Ground view={view} sheet={sheet} />}
      {children}
    </Svg>
  );
}

interface LineProps {
  path: string;
  color?: string;
  casingColor?: string;
  /** Of the line inside its casing. */
  strokeWidth?: number;
}

/** The route's line on its casing. */
export function CasedLine({
  path,
  color = palette.routeBlue,
  casingColor = palette.routeCasing,
  strokeWidth = routeStroke.line,
}: LineProps) {
  const casingWidth = (strokeWidth * routeStroke.casing) / routeStroke.line;
  return (
    <>
      <Path d={path} stroke={casingColor} strokeWidth={casingWidth} {...ROUND_LINE} />
      <Path d={path} stroke={color} strokeWidth={strokeWidth} {...ROUND_LINE} />
    </>
  );
}

const styles = StyleSheet.create({ sheet: { position: 'absolute', left: -OVERDRAW, top: -OVERDRAW } });
