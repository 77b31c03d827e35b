import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const mergeClassNames = extendTailwindMerge({
  extend: { theme: { borderRadius: ['tag', 'image', 'input', 'card', 'sheet'] } },
});

/** Joins class names; of two that set the same property, the later wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClassNames(clsx(classNames));
}
