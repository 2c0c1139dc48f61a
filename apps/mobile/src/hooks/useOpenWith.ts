import type { NavigationContainerRef } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { showToast } from '../components/common';
import type { RouteParams } from '../navigation/routes';
import { onFileOpened } from '../services/files/openedFiles';
import { useOpenedFile } from '../store/openedFile';

/** Opens the race form for a GPX file that comes from another app. An open form takes the file itself. */
export function useOpenWith(navigation: NavigationContainerRef<RouteParams>, canNavigate: boolean): void {
  const waiting = useOpenedFile(({ file }) => file);

  useEffect(
    () =>
      onFileOpened(
        (file) => useOpenedFile.setState({ file }),
        () => showToast(t('raceForm:file.unreadable'), { kind: 'error' }),
      ),
    [],
  );

  useEffect(() => {
    if (waiting && canNavigate && navigation.getCurrentRoute()?.name !== 'RaceForm') navigation.navigate('RaceForm');
  }, [waiting, canNavigate, navigation]);
}
