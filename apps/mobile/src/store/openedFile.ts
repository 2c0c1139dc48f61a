import { create } from 'zustand';
import type { ChosenFile } from '../services/files/types';

/** A file opened from another app, waiting for the race form to take it. It outlasts signing in. */
export const useOpenedFile = create<{ file: ChosenFile | null }>(() => ({ file: null }));
