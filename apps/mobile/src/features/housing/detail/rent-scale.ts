import type { Schemas } from '@jianlin/api-schema';

/** Percentages of the bar. The quartiles have fixed positions, so that their labels never overlap. */
const MEDIAN_POSITION = 50;
export const QUARTILE_OFFSET = 30;
const MAX_OFFSET = 42;

/** Returns where a rent lies on the bar, in percent. An outlier stops short of the ends, where its label still fits. */
export function getRentPosition(
  rentUsd: number,
  { lowerQuartileUsd, medianUsd, upperQuartileUsd }: Schemas['RentReference'],
): number {
  if (rentUsd === medianUsd) return MEDIAN_POSITION;
  const quartileDistanceUsd =
    rentUsd < medianUsd ? medianUsd - lowerQuartileUsd : upperQuartileUsd - medianUsd;
  const offset = (QUARTILE_OFFSET * (rentUsd - medianUsd)) / quartileDistanceUsd;
  return MEDIAN_POSITION + Math.max(-MAX_OFFSET, Math.min(offset, MAX_OFFSET));
}
