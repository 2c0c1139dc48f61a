import { z } from 'zod';
import { instantSchema } from './common';

const BAD_EMAIL = 'Enter an email address such as name@example.com';

export const emailSchema = z
  .string({ error: BAD_EMAIL })
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .regex(z.regexes.html5Email, BAD_EMAIL)
  .regex(/@.+\./, BAD_EMAIL);

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCheckSchema = z.object({
  email: emailSchema,
  code: z
    .string({ error: 'Enter the six-digit code' })
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: instantSchema,
  notificationsEnabled: z.boolean(),
  pushToken: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const userChangesSchema = z.object({
  notificationsEnabled: z.boolean().optional(),
  pushToken: z
    .string()
    .regex(/^[\x20-\x7e]{1,256}$/, 'That is not a valid push token')
    .nullable()
    .optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const alertSchema = z.object({
  id: z.string(),
  raceId: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type OwnerAlert = z.infer<typeof alertSchema>;
export const alertListSchema = z.object({ alerts: z.array(alertSchema) });
