import { decodeRouteView, type MeasuredRoute, measureRoute, type RouteLine, viewRoute } from '@race-story/core';
import { checkGpxSize, GpxError, type GpxRecording, readGpx } from '@race-story/core/gpx';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { pickFile } from '../../services/files/pickFile';
import type { ChosenFile } from '../../services/files/types';
import { useOpenedFile } from '../../store/openedFile';

export interface RouteFile {
  name: string;
  sizeBytes: number;
  recording: GpxRecording;
  route: MeasuredRoute;
  /** Simplified for drawing. */
  outline: RouteLine;
}

async function readRouteFile({ name, sizeBytes, read }: ChosenFile): Promise<RouteFile> {
  checkGpxSize(sizeBytes);
  const recording = readGpx(await read());
  const route = measureRoute(recording.points);
  if (!route) throw new GpxError('no_route');
  return { name, sizeBytes, recording, route, outline: decodeRouteView(viewRoute(route, { trim: false })) };
}

/** The form's GPX file, from the picker or from another app. A bad file leaves the last good one in place. */
export function useRouteFile(onRead: (file: RouteFile) => void) {
  const [file, setFile] = useState<RouteFile | null>(null);
  const reading = useMutation({
    mutationFn: readRouteFile,
    // A recording can be tens of megabytes.
    gcTime: 0,
    onSuccess: (read) => {
      setFile(read);
      onRead(read);
    },
  });
  const { mutate: read } = reading;
  const picking = useMutation({ mutationFn: pickFile, onSuccess: (chosen) => chosen && read(chosen) });

  const opened = useOpenedFile((state) => state.file);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!opened || !isFocused) return;
    useOpenedFile.setState({ file: null });
    read(opened);
  }, [opened, isFocused, read]);

  return {
    file,
    isReading: reading.isPending,
    error: picking.error ?? reading.error,
    pick: () => picking.mutate(),
    remove: () => {
      setFile(null);
      reading.reset();
    },
  };
}
