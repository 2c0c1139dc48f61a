import { readTestReceipt } from '@race-story/core';

export const PRO_PRICE = { amountMinor: 499, currency: 'GBP' };

export interface VerifiedPayment {
  /** The store's id for the transaction. It is the same however often the receipt is sent. */
  providerRef: string;
  /** The race that the buyer paid for, as the store vouches for it. */
  raceId: string;
  amountMinor: number;
  currency: string;
}

export interface ReceiptVerifier {
  kind: 'test' | 'store';
  /** Null for a receipt that is not a real, paid one. Throws if the store cannot be asked. */
  verify(receipt: string): Promise<VerifiedPayment | null>;
}

/** Local mode only: anyone can write these receipts. */
export const testReceiptVerifier: ReceiptVerifier = {
  kind: 'test',
  async verify(receipt) {
    const paid = readTestReceipt(receipt);
    return paid && { providerRef: `test:${paid.transactionId}`, raceId: paid.raceId, ...PRO_PRICE };
  },
};
