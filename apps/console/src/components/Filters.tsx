import { SearchOutlined } from '@ant-design/icons';
import { Input, Segmented, Select } from 'antd';
import type { ReactElement } from 'react';

import { toLabelOptions } from '@/constants/labels';
import { toEntryOptions, useCatalog } from '@/services/catalog';

import { useFilter } from './use-filter';

const MAX_QUERY_LENGTH = 100;

/** Sets the filter "query". A form submits on Enter, but not on the Enter that ends pinyin composition. */
export function QueryFilter({ placeholder }: { placeholder: string }): ReactElement {
  const [query, setQuery] = useFilter('query');
  return (
    <form
      role="search"
      onSubmit={(event) => {
        event.preventDefault();
        setQuery(String(new FormData(event.currentTarget).get('query')).trim());
      }}
    >
      <Input
        key={query}
        name="query"
        aria-label="搜索"
        defaultValue={query}
        placeholder={`${placeholder}，回车搜索`}
        prefix={<SearchOutlined aria-hidden />}
        maxLength={MAX_QUERY_LENGTH}
        allowClear
        onClear={() => setQuery()}
        style={{ width: 320 }}
      />
    </form>
  );
}

/** Sets the filter "city". */
export function CityFilter(): ReactElement {
  const [city, setCity] = useFilter('city');
  const options = [{ value: '', label: '全部城市' }, ...toEntryOptions(useCatalog().cities)];
  return (
    <Select
      aria-label="按城市筛选"
      value={city ?? ''}
      options={options}
      onChange={setCity}
      style={{ width: 128 }}
    />
  );
}

/** Sets the filter "status" to a key of `labels`, or clears it. */
export function StatusFilter({
  defaultLabel,
  labels,
}: {
  defaultLabel: string;
  labels: Record<string, string>;
}): ReactElement {
  const [status, setStatus] = useFilter('status');
  const options = toLabelOptions<string>({ '': defaultLabel, ...labels });
  return (
    <Segmented
      aria-label="按状态筛选"
      shape="round"
      value={status ?? ''}
      options={options}
      onChange={setStatus}
      style={{ alignSelf: 'start' }}
    />
  );
}
