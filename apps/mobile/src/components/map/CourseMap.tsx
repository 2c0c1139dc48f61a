import {
  BACKDROP_CREDIT_HEIGHT,
  fromScreen,
  linePath,
  nearestDistanceOnPass,
  projectLine,
  sliceRoute,
  toLatLon,
  type MapPoint,
  type RouteLine,
  type Viewport,
} from '@race-story/core';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { palette, radius, space } from '../../styles/theme';
import { DrawnLayer } from './DrawnLayer';
import { LineMarks, type PlacedMoment } from './LineMarks';
import { CasedLine, LineSheet, ROUND_LINE } from './LineSheet';
import { MAP_BUTTONS_WIDTH, MapButtons } from './MapButtons';
import { MapFrame } from './MapFrame';
import { MomentMarker } from './MomentMarker';
import { useMapView, type MapView } from './useMapView';
import { useSize } from './useSize';

const PADDING = {
  top: 40,
  right: MAP_BUTTONS_WIDTH + space.lg,
  bottom: BACKDROP_CREDIT_HEIGHT + space.lg,
  left: space.xxxl,
};

interface Props {
  /** Drawn solid. Memoise it: the map is fitted again whenever it changes. */
  line: RouteLine;
  /** The whole route, of which `line` is the part that guests see. The rest is drawn dashed. */
  hiddenEnds?: RouteLine;
  moments?: readonly PlacedMoment[];
  /** One moment's distance along the race, in metres. */
  marker?: number;
  /** Lets the marker be dragged, or moved by a tap. Called throughout a drag. */
  onMarkerMove?: (distM: number) => void;
  height?: number;
}

function partsOutside(whole: RouteLine, visible: RouteLine): RouteLine[] {
  const fromM = visible.distM[0];
  const toM = visible.distM.at(-1);
  if (fromM === undefined || toM === undefined) return [whole];
  return [sliceRoute(whole, 0, fromM), sliceRoute(whole, toM, Infinity)];
}

type DrawingProps = Pick<Props, 'line' | 'hiddenEnds' | 'moments'> & { view: MapView; hasTiles: boolean };

const Drawing = memo(function Drawing({ view, hasTiles, line, hiddenEnds, moments }: DrawingProps) {
  const projected = useMemo(() => projectLine(line), [line]);
  const hiddenPath = (hiddenEnds ? partsOutside(hiddenEnds, line) : [])
    .map((part) => linePath(projectLine(part), view.drawn, view.viewport))
    .join('');
  return (
    <DrawnLayer view={view}>
      <LineSheet view={view} hasTiles={hasTiles}>
        {hiddenPath !== '' && (
          <Path
            testID="hidden-ends"
            d={hiddenPath}
            stroke={palette.grey600}
            strokeWidth={3}
            strokeDasharray={[3, 6]}
            {...ROUND_LINE}
          />
        )}
        <CasedLine path={linePath(projected, view.drawn, view.viewport)} />
      </LineSheet>
      <LineMarks view={view} line={line} projected={projected} moments={moments} />
    </DrawnLayer>
  );
});

function SizedMap({ viewport, line, hiddenEnds, moments, marker, onMarkerMove }: Props & { viewport: Viewport }) {
  const whole = hiddenEnds ?? line;
  const projected = useMemo(() => projectLine(whole), [whole]);
  const view = useMapView(projected, viewport, PADDING);

  // Read through a ref, so that the gesture is not rebuilt on each step of its own drag.
  const latest = useRef({ marker, onMarkerMove });
  useEffect(() => {
    latest.current = { marker, onMarkerMove };
  });
  const moveMarkerNear = useCallback(
    (point: MapPoint) => {
      const { x, y } = fromScreen(view.drawn, viewport, point.x, point.y);
      latest.current.onMarkerMove?.(nearestDistanceOnPass(whole, toLatLon(x, y), latest.current.marker ?? 0));
    },
    [view.drawn, viewport, whole],
  );
  const onPoint = onMarkerMove && moveMarkerNear;

  return (
    <MapFrame view={view} insideScroll onTap={onPoint}>
      {(hasTiles) => (
        <>
          <Drawing view={view} hasTiles={hasTiles} line={line} hiddenEnds={hiddenEnds} moments={moments} />
          {marker !== undefined && (
            <MomentMarker
              view={view}
              line={whole}
              projected={projected}
              distM={marker}
              onDrag={onPoint}
              onStep={onMarkerMove}
            />
          )}
          <MapButtons view={view} />
        </>
      )}
    </MapFrame>
  );
}

/** The route on a map, for a screen that scrolls. Nothing is drawn for an empty route. */
export function CourseMap({ height = 300, ...props }: Props) {
  const [viewport, onLayout] = useSize();
  const hasRoute = (props.hiddenEnds ?? props.line).distM.length > 0;
  return (
    <View testID="course-map" onLayout={onLayout} style={[styles.map, { height }]}>
      {viewport && hasRoute && <SizedMap viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.mapGround },
});
