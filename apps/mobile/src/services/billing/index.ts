import { testBilling } from './testBilling';
import type { Billing } from './types';

export const billing: Billing = testBilling;
