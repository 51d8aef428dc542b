/** Joins the parts that are present into one line, such as "Riverside Depot · 30 min break". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
