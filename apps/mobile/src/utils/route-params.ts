/** Converts filters to route params. A filter that is off becomes undefined, which removes it from the route. */
export function buildRouteParams(filters: object): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(filters).map(([name, value]) => [name, String(value || '') || undefined]),
  );
}
