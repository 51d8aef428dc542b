function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalisedText = normaliseText(text);
  return normaliseText(searchText)
    .split(/\s+/)
    .every((word) => normalisedText.includes(word));
}
