import { toLatinDigits } from '@/lib/digits';

export const CODE_LENGTH = 6;

/** Returns the first `CODE_LENGTH` digits of typed or pasted `text`. */
export function parseCode(text: string): string {
  return toLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
