import type { Schemas } from '@jianlin/api-schema';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';

/** Hides the last digit group but one of an E.164 number: "+855 12 *** 118". */
export function maskPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone).replace(/\d+(?= \d+$)/, (digits) => '*'.repeat(digits.length));
}

/** Keeps the first two characters and the domain: "me***@example.com". */
export function maskEmail(email: string): string {
  return email.replace(/^([^@]{1,2})[^@]*/, '$1***');
}

/** What the member signs in with, masked. */
export function maskIdentifier({ phone, email = '' }: Schemas['Account']): string {
  return phone ? maskPhone(phone) : maskEmail(email);
}
