import { LocalBilling } from './LocalBilling';
import type { Billing } from './types';

export type * from './types';

export const billing: Billing = new LocalBilling();
