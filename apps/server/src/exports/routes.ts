import type { Routes } from '../http/types';

export const exportRoutes: Routes = async () => undefined;
