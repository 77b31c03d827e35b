import { hashKey } from '@tanstack/react-query';

/** Returns the fields of `values` that differ from `baseline`. Nested values compare as JSON, in any key order. */
export function pickChangedFields<Values extends object>(values: Values, baseline: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => hashKey([value]) !== hashKey([baseline[name as keyof Values]]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
