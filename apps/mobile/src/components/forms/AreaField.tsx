import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useCatalog } from '@/services/catalog';

import { GroupedSelectField } from './GroupedSelectField';
import type { FieldProps } from './TextField';

/** A row of a `ListCard` that picks an area of any city. Its value is the area's id. */
export function AreaField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const groups = useCatalog().directoryCities.map(({ name, areas }) => ({ name, items: areas }));
  return <GroupedSelectField {...props} groups={groups} />;
}
