export { DEFAULT_FILTERS, hasNarrowingFilter, type MerchantFilters } from './filters/merchant-filters';
export { MerchantFilterBar } from './filters/MerchantFilterBar';
export { useMerchantFilters } from './filters/use-merchant-filters';
export { formatDayHours, getWeekdayIndex, WEEKDAY_NAMES } from './hours/opening-hours';
export { OpenStatusLine } from './hours/OpenStatusLine';
export { MerchantMapScreen } from './map/MerchantMapScreen';
export { MerchantArtCover, MerchantCard, RecommendedBadge } from './MerchantCard';
export { MerchantList } from './MerchantList';
export { MerchantListScreen } from './MerchantListScreen';
export { ProductTile } from './ProductTile';
export {
  type MerchantListParams,
  useCachedMerchantSummary,
  useMerchantListQuery,
  useMerchantQuery,
} from './queries';
