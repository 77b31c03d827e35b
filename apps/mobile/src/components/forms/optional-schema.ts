import { z } from 'zod';

/** A text field that may stay blank, which outputs undefined. `parse` returns null for text that it refuses. */
export function buildOptionalSchema<Value>(
  parse: (text: string) => Value | null,
  message: string,
): z.ZodType<Value | undefined, string> {
  return z.string().transform((text, context) => {
    const value = text.trim() === '' ? undefined : parse(text);
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}
