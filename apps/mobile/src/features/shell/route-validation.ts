import { z } from 'zod';

const idSchema = z.guid();

/** Any other text in an API path could address another operation: `/merchants/counts` is not a merchant. */
const idParamsSchema = z
  .object({ id: idSchema, guideId: idSchema, merchantId: idSchema, targetId: idSchema })
  .partial();

const reviewTargetSchema = z.object({ targetType: z.enum(['merchant', 'attraction']), targetId: idSchema });
const shopSchema = z.object({ merchantId: idSchema });

/** The query parameters without which a screen has nothing to show, by route name. */
const REQUIRED_PARAMS: Record<string, z.ZodType> = {
  'driver-card': z.object({ type: z.enum(['merchant', 'attraction', 'agency_listing']), id: idSchema }),
  'guides/comment': z.object({ guideId: idSchema }),
  products: z.object({ query: z.string().trim().min(1) }),
  'reviews/edit': reviewTargetSchema,
  'reviews/index': reviewTargetSchema,
  'shops/claim': shopSchema,
  'shops/edit': shopSchema,
};

/** False for a link with a missing, malformed or repeated parameter. */
export function hasValidParams({ name, params = {} }: { name: string; params?: object }): boolean {
  return (
    !Object.values(params).some(Array.isArray) &&
    idParamsSchema.safeParse(params).success &&
    (REQUIRED_PARAMS[name]?.safeParse(params).success ?? true)
  );
}
