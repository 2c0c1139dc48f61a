const STATUS = {
  bad_input: 400,
  signed_out: 401,
  forbidden: 403,
  pro_required: 403,
  race_limit: 403,
  not_found: 404,
  link_ended: 404,
  race_full: 409,
  not_ready: 409,
  too_large: 413,
  bad_file: 422,
  rate_limited: 429,
  unavailable: 503,
  disk_full: 507,
} as const;

export type RefusalCode = keyof typeof STATUS;

/** A request that the server turns down, with a message fit to show. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS[code];
  }

  get body(): { error: { code: string; message: string } } {
    return { error: { code: this.code, message: this.message } };
  }
}
