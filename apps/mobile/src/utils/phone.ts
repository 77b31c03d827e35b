import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/max';

const CHINESE_MOBILE_PATTERN = /^(86)?1[3-9]\d{9}$/;

/** Returns the E.164 form of one number as people type or paste it, or null when it is not valid. */
export function normalizePhone(text: string, country: CountryCode = 'KH'): string | null {
  const digits = text
    .normalize('NFKC')
    .replace(/[^\d+]/g, '')
    .replace(/^00/, '+');
  const isChineseMobile = country === 'KH' && CHINESE_MOBILE_PATTERN.test(digits);
  const phone = parsePhoneNumberFromString(digits, isChineseMobile ? 'CN' : country);
  return phone?.isValid() ? phone.number : null;
}

/** Formats an E.164 number: "012 345 678" in Cambodia, "+86 138 0000 0000" elsewhere. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === 'KH' ? phone.formatNational() : phone.formatInternational();
}
