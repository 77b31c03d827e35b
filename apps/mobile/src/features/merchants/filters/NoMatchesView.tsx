import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StateView } from '@/components';

import { useMerchantCountsQuery } from '../queries';
import { suggestRelaxation } from './filter-relaxation';
import type { MerchantFilters } from './merchant-filters';

interface NoMatchesViewProps {
  filters: MerchantFilters;
  onChange: (changes: Partial<MerchantFilters>) => void;
}

/** The empty result. It names the filter to relax and says how many merchants that would bring. */
export function NoMatchesView({ filters, onChange }: NoMatchesViewProps): ReactElement {
  const relaxation = suggestRelaxation(filters);
  const relaxedFilters = { ...filters, ...relaxation?.changes };
  const counts = useMerchantCountsQuery(relaxedFilters, relaxation !== undefined).data;

  if (!relaxation) {
    return (
      <StateView
        title="没有找到相关商家"
        message="换个说法，或少输入几个字试试"
        action={{ label: '按行业找', onPress: () => router.navigate('/categories') }}
      />
    );
  }

  const matchCount = counts && counts.total - (relaxedFilters.radiusKm ? counts.unlocated : 0);
  return (
    <StateView
      title={relaxation.title}
      message={matchCount ? `${relaxation.actionLabel}，可以找到 ${matchCount} 家` : '放宽条件再试试'}
      action={{ label: relaxation.actionLabel, onPress: () => onChange(relaxation.changes) }}
    />
  );
}
