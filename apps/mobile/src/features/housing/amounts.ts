const MAX_PRICE_USD = 1_000_000_000;
const MAX_SIZE_M2 = 10_000_000;
const TEN_THOUSAND = 10_000;

/** A comma must separate thousands, so that "12,5" is refused and not read as 125. */
const AMOUNT_PATTERN = /^((?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d{1,2})?)(万|w|千|k)?$/;
const MULTIPLIERS: Record<string, number> = { 万: TEN_THOUSAND, w: TEN_THOUSAND, 千: 1000, k: 1000 };

/** Returns "1,200" or "52.5". */
export function formatNumber(value: number): string {
  return String(Number(value.toFixed(2))).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Returns "$480" or "$9.8万", for pins and chips. */
export function formatShortPrice(priceUsd: number): string {
  return priceUsd < TEN_THOUSAND ? `$${priceUsd}` : `$${Number((priceUsd / TEN_THOUSAND).toFixed(1))}万`;
}

/** Reads "1,200", "$450/月" or "12万" as whole dollars, "面议" as undefined, and any other text as null. */
export function parsePrice(text: string): number | undefined | null {
  if (text.trim() === '面议') return undefined;
  const amount = parseAmount(text, /^(us\$|usd|\$)|(\$|usd|美元|美金|刀)?(\/月|每月)?$/g, MAX_PRICE_USD);
  return amount && Math.round(amount);
}

/** Reads "52", "52.5㎡" or "120平米" as square metres, and any other text as null. */
export function parseSize(text: string): number | null {
  return parseAmount(text, /(m2|平方米|平方|平米|平)$/, MAX_SIZE_M2);
}

function parseAmount(text: string, unitPattern: RegExp, maximum: number): number | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace('。', '.');
  const [, digits, suffix = ''] = AMOUNT_PATTERN.exec(compactText.replace(unitPattern, '')) ?? [];
  if (!digits) return null;
  const amount = Number(digits.replace(/,/g, '')) * (MULTIPLIERS[suffix] ?? 1);
  return amount >= 1 && amount <= maximum ? amount : null;
}
