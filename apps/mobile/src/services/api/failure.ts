import { refusalSchema } from '@race-story/core/api';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

/** A call that was refused or never answered. Its message is fit to show. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    /** The server's refusal code, or `unreachable` or `unknown`. */
    readonly code: string,
    readonly status: number | null,
  ) {
    super(message);
  }
}

/** What a proxy answers for a server that is down, and what the server answers when it cannot work. */
const OUTAGE_STATUSES = [502, 503, 504];

export function toFailure(error: unknown): RequestFailure {
  if (error instanceof RequestFailure) return error;
  if (!isAxiosError(error)) return new RequestFailure(t('failure.unknown'), 'unknown', null);

  const { response } = error;
  if (!response || OUTAGE_STATUSES.includes(response.status)) {
    return new RequestFailure(t('failure.unreachable'), 'unreachable', response?.status ?? null);
  }
  const refusal = refusalSchema.safeParse(response.data).data?.error;
  return new RequestFailure(refusal?.message ?? t('failure.unknown'), refusal?.code ?? 'unknown', response.status);
}

export function failureMessage(error: unknown): string {
  return toFailure(error).message;
}
