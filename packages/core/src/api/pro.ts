import { z } from 'zod';
import { instantSchema } from './common';
import { raceSchema } from './races';

export const priceSchema = z.object({
  /** `test` in local mode, `unavailable` on a server with no store adapter. */
  billing: z.enum(['test', 'store', 'unavailable']),
  amountMinor: z.int(),
  currency: z.string(),
});
export type Price = z.infer<typeof priceSchema>;

export const receiptSchema = z.object({ receipt: z.string().min(1).max(100_000) });

export const purchaseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  raceId: z.string(),
  raceName: z.string(),
  amountMinor: z.int(),
  currency: z.string(),
  status: z.enum(['pending', 'paid', 'failed', 'refunded']),
  providerRef: z.string(),
  createdAt: instantSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;
export const purchaseListSchema = z.object({ purchases: z.array(purchaseSchema) });
export const purchaseResultSchema = z.object({ purchase: purchaseSchema, race: raceSchema });

export const exportKindSchema = z.enum(['zip', 'poster'], { error: 'Choose zip or poster' });
export type ExportKind = z.infer<typeof exportKindSchema>;
export const newExportSchema = z.object({ kind: exportKindSchema });

export const exportJobSchema = z.object({
  id: z.string(),
  raceId: z.string(),
  kind: exportKindSchema,
  status: z.enum(['queued', 'ready', 'failed']),
  /** From 0 to 1. */
  progress: z.number(),
  /** Set once ready. It works until `expiresAt`, while the owner stays signed in. */
  downloadUrl: z.string().nullable(),
  expiresAt: instantSchema,
});
export type ExportJob = z.infer<typeof exportJobSchema>;
export const exportListSchema = z.object({ exports: z.array(exportJobSchema) });
