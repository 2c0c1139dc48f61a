import { modelName, osName } from 'expo-device';
import { randomId } from './randomId';

/** The address that the server's push sender files alerts under. With no push vendor, it only names this device. */
export function makeDeviceToken(): string {
  const device = [osName, modelName].filter(Boolean).join(' ');
  return `${encodeURIComponent(device).slice(0, 100)}:${randomId()}`;
}
