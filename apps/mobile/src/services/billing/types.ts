import type { Price } from '@race-story/core/api';

export type PurchaseOutcome = 'paid' | 'failed' | 'cancelled';

/** Sells Pro for one race. A store adapter implements this, and `index.ts` exports it. */
export interface Billing {
  getPrice(raceId: string): Promise<Price>;
  /**
   * Runs the payment sheet, and says `paid` once the server has accepted the receipt. If the server cannot be told,
   * it throws and keeps the receipt for `restore`.
   */
  purchase(raceId: string): Promise<PurchaseOutcome>;
  /** Completes payments that the server has not confirmed. Returns the ids of the races that it unlocked. */
  restore(): Promise<string[]>;
}
