import type { AlertPermission } from './notifications';

// A browser's alerts are shown inside the page, which needs no permission.
export const readAlertPermission = async (): Promise<AlertPermission> => 'granted';
export const askAlertPermission = readAlertPermission;
export const notify = async (): Promise<boolean> => false;
export const onNotificationTap = () => () => undefined;
