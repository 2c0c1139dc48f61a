import type { Routes } from '../http/types';
import { drainUnreadBody } from '../uploads/connection';
import { uploadRoutes } from '../uploads/routes';
import { fileRoutes } from './routes/files';
import { guestRoutes } from './routes/guest';
import { ownerRoutes } from './routes/owner';
import { sendingRoutes } from './routes/sending';

export const momentRoutes: Routes = async (app, { ctx }) => {
  app.addHook('onSend', drainUnreadBody);
  for (const routes of [sendingRoutes, uploadRoutes, ownerRoutes, guestRoutes, fileRoutes])
    await app.register(routes, { ctx });
};
