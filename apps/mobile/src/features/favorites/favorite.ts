import type { Schemas } from '@jianlin/api-schema';

export type Favorite = Schemas['Favorite'];
export type FavoriteTarget = { merchant: Schemas['MerchantSummary'] } | { guide: Schemas['Guide'] };

/** The server's limit for an account, applied to a visitor too. */
export const MAX_FAVORITE_COUNT = 500;
const EXCERPT_LENGTH = 80;

export function getTargetId(target: FavoriteTarget): string {
  return 'merchant' in target ? target.merchant.id : target.guide.id;
}

export function includesTarget(favorites: Favorite[], target: FavoriteTarget): boolean {
  return favorites.some((favorite) => favorite.targetId === getTargetId(target));
}

/** Returns `favorites` with `target` at the top, or without it. */
export function applyFavoriteChange(
  favorites: Favorite[],
  target: FavoriteTarget,
  isFavorite: boolean,
): Favorite[] {
  const otherFavorites = favorites.filter((favorite) => favorite.targetId !== getTargetId(target));
  return isFavorite ? [buildFavorite(target), ...otherFavorites] : otherFavorites;
}

/** Keeps only what the target's list card shows. */
function buildFavorite(target: FavoriteTarget): Favorite {
  const reference = { targetId: getTargetId(target), createdAt: new Date().toISOString() };
  if ('guide' in target) return { ...reference, targetType: 'guide', guide: summarizeGuide(target.guide) };
  const { id, name, categoryId, areaId, recommended, location, hours, cover, rating } = target.merchant;
  const merchant = { id, name, categoryId, areaId, recommended, location, hours, cover, rating };
  return { ...reference, targetType: 'merchant', merchant };
}

function summarizeGuide(guide: Schemas['Guide']): Schemas['GuideSummary'] {
  const { id, type, section, city, author, title, usefulCount, commentCount } = guide;
  const excerpt = [...guide.body].slice(0, EXCERPT_LENGTH).join('');
  const updatedAt = guide.state.submittedAt;
  return {
    id,
    type,
    section,
    city,
    author,
    title,
    usefulCount,
    commentCount,
    excerpt,
    updatedAt,
    cover: guide.images[0],
  };
}
