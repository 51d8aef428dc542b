/** Formats `count` seconds as minutes and seconds, or `count` minutes as hours and minutes. */
export function formatBase60(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
}

/** UTC+5:30 */
export function formatUtcOffset(offsetMin: number): string {
  return `UTC${offsetMin < 0 ? '−' : '+'}${formatBase60(Math.abs(offsetMin))}`;
}
