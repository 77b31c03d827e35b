import { z } from 'zod';

import { countCharacters } from '@/utils/text';

/** Trims the text and limits its length in code points, as the server does. `label` names it in the messages. */
export function buildTextSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || text !== '', `请填写${label}`)
    .refine((text) => countCharacters(text) >= minLength, `${label}至少 ${minLength} 个字`)
    .refine((text) => countCharacters(text) <= maxLength, `${label}最多 ${maxLength} 个字`);
}
