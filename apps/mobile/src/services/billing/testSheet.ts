import type { Price } from '@race-story/core/api';
import { create } from 'zustand';
import type { PurchaseOutcome } from './types';

interface OpenSheet {
  price: Price;
  answer: (outcome: PurchaseOutcome) => void;
}

/** What `TestPaymentSheet` shows. */
export const useTestSheet = create<{ open: OpenSheet | null }>(() => ({ open: null }));

export function askTestSheet(price: Price): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    const answer = (outcome: PurchaseOutcome) => {
      useTestSheet.setState({ open: null });
      resolve(outcome);
    };
    useTestSheet.setState({ open: { price, answer } });
  });
}
