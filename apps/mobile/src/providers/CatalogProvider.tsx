import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { CatalogContext, indexCatalog, useCatalogQuery } from '@/services/catalog';

export function CatalogProvider({ children }: PropsWithChildren): ReactElement {
  const { data } = useCatalogQuery();
  const catalog = useMemo(() => indexCatalog(data), [data]);
  return <CatalogContext value={catalog}>{children}</CatalogContext>;
}
