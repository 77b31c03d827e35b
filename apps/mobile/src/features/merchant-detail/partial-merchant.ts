import type { Schemas } from '@jianlin/api-schema';

/** A list row, with the other fields of the detail once that has loaded. */
export type PartialMerchant = Schemas['MerchantSummary'] & Partial<Schemas['Merchant']>;
