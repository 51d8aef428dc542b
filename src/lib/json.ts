import type { ZodType } from 'zod';

/** Returns the value in `text`, or undefined when `text` is null, malformed or fails `schema`. */
export function parseJson<Value>(text: string | null, schema: ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
