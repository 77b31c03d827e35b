/** Joins the parts that are present with a middle dot: "火锅 · 金边". */
export function joinLabels(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
