/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Joins the parts that are present with a middle dot: "火锅 · 万景岗区". */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Picks one of `variants`, always the same one for the same `key`. */
export function pickVariant<Variant>(variants: readonly [Variant, ...Variant[]], key: string): Variant {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return variants[checksum % variants.length] ?? variants[0];
}

const MAX_QUERY_LENGTH = 100;

/** Trims a search query and cuts it to the API's limit. Returns undefined for a blank one. */
export function normalizeQuery(text: string): string | undefined {
  return [...text.trim()].slice(0, MAX_QUERY_LENGTH).join('') || undefined;
}
