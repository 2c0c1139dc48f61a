import {
  idParamsSchema,
  priceSchema,
  purchaseListSchema,
  purchaseResultSchema,
  receiptSchema,
} from '@race-story/core/api';
import { requireSession } from '../auth/session';
import { originOf } from '../http/origin';
import { BY_OWNER, type Routes } from '../http/types';
import { requireOwnRace } from '../races/access';
import { presentRace } from '../races/present';
import { listPurchases, redeemReceipt } from './purchases';
import { PRO_PRICE } from './receiptVerifier';

export const billingRoutes: Routes = async (app, { ctx }) => {
  app.get(
    '/races/:id/price',
    {
      schema: {
        summary: 'Read the price of Pro',
        security: BY_OWNER,
        params: idParamsSchema,
        response: { 200: priceSchema },
      },
    },
    async (request) => {
      await requireOwnRace(ctx, request, request.params.id);
      return { billing: ctx.receipts?.kind ?? ('unavailable' as const), ...PRO_PRICE };
    },
  );

  app.post(
    '/races/:id/purchases',
    {
      schema: {
        summary: 'Make a race Pro with a receipt',
        security: BY_OWNER,
        params: idParamsSchema,
        body: receiptSchema,
        response: { 200: purchaseResultSchema },
      },
    },
    async (request) => {
      await requireOwnRace(ctx, request, request.params.id);
      const { purchase, race } = await redeemReceipt(ctx, request.params.id, request.body.receipt);
      return { purchase, race: await presentRace(ctx, race, originOf(ctx, request)) };
    },
  );

  app.get(
    '/me/purchases',
    { schema: { summary: 'List purchases', security: BY_OWNER, response: { 200: purchaseListSchema } } },
    async (request) => ({ purchases: await listPurchases(ctx, (await requireSession(ctx, request)).userId) }),
  );
};
