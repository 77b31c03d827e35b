import { type ComponentProps, type ReactElement, useState } from 'react';

import { SearchField } from '@/design-system';
import { normalizeQuery } from '@/utils/text';

import type { ListingFilterProps } from './use-listing-filters';

type ListingSearchFieldProps = ListingFilterProps &
  Pick<ComponentProps<typeof SearchField>, 'variant' | 'trailing'>;

/** Searches on submit, and follows a query that is changed elsewhere. */
export function ListingSearchField({
  filters,
  onChange,
  ...fieldProps
}: ListingSearchFieldProps): ReactElement {
  const [text, setText] = useState(filters.query ?? '');
  const [appliedQuery, setAppliedQuery] = useState(filters.query);
  if (filters.query !== appliedQuery) {
    setAppliedQuery(filters.query);
    setText(filters.query ?? '');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') onChange({ query: undefined });
  }

  return (
    <SearchField
      placeholder="搜房源或小区"
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => onChange({ query: normalizeQuery(text) })}
      className="flex-1"
      {...fieldProps}
    />
  );
}
