import { type ComponentProps, type ReactElement, useState } from 'react';

import { SearchField } from '@/design-system';
import { normalizeQuery } from '@/utils/text';

interface QueryFilterProps extends Pick<
  ComponentProps<typeof SearchField>,
  'placeholder' | 'variant' | 'trailing'
> {
  filters: { query?: string };
  onChange: (changes: { query: string | undefined }) => void;
}

/** A search field that sets `filters.query` on submit, and follows a query that is changed elsewhere. */
export function QueryFilter({ filters, onChange, ...fieldProps }: QueryFilterProps): ReactElement {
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
      value={text}
      onChangeText={changeText}
      onSubmitEditing={() => onChange({ query: normalizeQuery(text) })}
      className="flex-1"
      {...fieldProps}
    />
  );
}
