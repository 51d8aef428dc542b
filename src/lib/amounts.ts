import { toLatinDigits } from '@/lib/digits';

const SPACING = /[\s\u066c]/g;
// A comma or point groups thousands only when the other one follows as the decimal separator.
const GROUP_SEPARATORS = /,(?=\d{3}\.)|\.(?=\d{3},)/g;
const DECIMAL_SEPARATORS = /[,\u060c\u066b]/g;
const AMOUNT = /^(\d+\.?\d*|\.\d+)$/;

/**
 * Converts typed `text` to the API's decimal string, without passing through a float.
 * Returns null when `text` is not an unsigned decimal number.
 */
export function parseAmount(text: string): string | null {
  const normalised = toLatinDigits(text)
    .replace(SPACING, '')
    .replace(GROUP_SEPARATORS, '')
    .replace(DECIMAL_SEPARATORS, '.');
  if (!AMOUNT.test(normalised)) return null;
  return normalised.replace(/^\./, '0.').replace(/\.$/, '');
}
