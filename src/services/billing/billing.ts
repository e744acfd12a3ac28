import type { BillingService } from './billingService';
import { localBilling } from './localBilling';

/** The one line to change for the stores' own billing. */
export const billing: BillingService = localBilling;
