import type { BackdropView } from '@race-story/core';
import { pageRoot, readPageProps } from '../shared/pageProps';
import './backdrop.css';
import { listenToHost, tellHost } from './host';
import type { BackdropProps } from './page';
import { showTiles } from './tiles';

const { apiKey } = readPageProps<BackdropProps>();
let moveTiles: ((view: BackdropView) => void) | null = null;

// Google is contacted only once a host has said what to show.
listenToHost((view) => {
  if (moveTiles) moveTiles(view);
  else moveTiles = showTiles(pageRoot(), apiKey, view, tellHost);
});
