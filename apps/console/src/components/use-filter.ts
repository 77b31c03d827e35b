import { useSearchParams } from 'react-router';

/** A filter kept in the URL, so that a reload or a link keeps it. */
export function useFilter<Value extends string = string>(
  name: string,
): [Value | undefined, (value?: string) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  function setValue(value?: string): void {
    const nextParams = new URLSearchParams(searchParams);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true });
  }
  return [(searchParams.get(name) ?? undefined) as Value | undefined, setValue];
}
