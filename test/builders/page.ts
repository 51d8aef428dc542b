export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
