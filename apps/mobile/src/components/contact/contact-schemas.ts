import { z } from 'zod';

import { normalizePhone } from '@/utils/phone';

import { buildOptionalSchema } from '../forms/optional-schema';

const TELEGRAM_PATTERN = /^(?:(?:https?:\/\/)?(?:t|telegram)\.me\/)?@?([a-z]\w{3,31})\/?$/i;
/** The direction marks and zero-width spaces that come with text copied from a chat. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the bare username in `name`, `@name` or a t.me link, or null for any other text. */
function normalizeTelegram(text: string): string | null {
  return TELEGRAM_PATTERN.exec(text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim())?.[1] ?? null;
}

/** Outputs an E.164 number, or undefined for a blank field. */
export const optionalPhoneSchema = buildOptionalSchema(normalizePhone, '号码不正确，请检查位数');

/** Outputs an E.164 number. */
export const phoneSchema = optionalPhoneSchema.pipe(z.string('请填写电话'));

/** Outputs a username without @, or undefined for a blank field. */
export const telegramSchema = buildOptionalSchema(normalizeTelegram, '请填写 Telegram 用户名，如 @jianlin');
