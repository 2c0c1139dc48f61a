import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain, so this is its local storage. */
export const secretStorage: StateStorage = AsyncStorage;
