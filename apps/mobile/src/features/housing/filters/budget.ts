import { formatShortPrice } from '../amounts';
import type { Deal } from '../listing';
import type { ListingFilters } from './listing-filters';

/** An absent bound is open. */
type Budget = Pick<ListingFilters, 'minPriceUsd' | 'maxPriceUsd'>;

const BRACKET_BOUNDS_USD: Record<Deal, number[]> = {
  rent: [200, 300, 400, 500, 600, 800, 1000, 1500, 2000, 3000],
  sale: [50_000, 80_000, 100_000, 150_000, 200_000, 300_000, 500_000],
};

export function listBrackets(deal: Deal): Budget[] {
  const bounds = BRACKET_BOUNDS_USD[deal];
  return [undefined, ...bounds].map((minPriceUsd, index) => ({ minPriceUsd, maxPriceUsd: bounds[index] }));
}

export function hasBudget({ minPriceUsd, maxPriceUsd }: Budget): boolean {
  return minPriceUsd !== undefined || maxPriceUsd !== undefined;
}

export function includesBracket(budget: Budget, bracket: Budget): boolean {
  return (
    hasBudget(budget) &&
    getMinimum(budget) <= getMinimum(bracket) &&
    getMaximum(bracket) <= getMaximum(budget)
  );
}

/** A bracket outside the budget extends it. One inside becomes the budget, or clears it if it is the only one. */
export function toggleBracket(budget: Budget, bracket: Budget): Budget {
  if (!hasBudget(budget)) return bracket;
  if (includesBracket(budget, bracket)) {
    return includesBracket(bracket, budget) ? { minPriceUsd: undefined, maxPriceUsd: undefined } : bracket;
  }
  return {
    minPriceUsd: (getMinimum(bracket) < getMinimum(budget) ? bracket : budget).minPriceUsd,
    maxPriceUsd: (getMaximum(bracket) > getMaximum(budget) ? bracket : budget).maxPriceUsd,
  };
}

export function formatBudget({ minPriceUsd, maxPriceUsd }: Budget): string {
  if (minPriceUsd && maxPriceUsd)
    return `${formatShortPrice(minPriceUsd)}-${formatShortPrice(maxPriceUsd).slice(1)}`;
  if (minPriceUsd) return `${formatShortPrice(minPriceUsd)}以上`;
  return maxPriceUsd ? `${formatShortPrice(maxPriceUsd)}以下` : '预算';
}

function getMinimum({ minPriceUsd }: Budget): number {
  return minPriceUsd ?? 0;
}

function getMaximum({ maxPriceUsd }: Budget): number {
  return maxPriceUsd ?? Infinity;
}
