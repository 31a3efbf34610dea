export function buildPage(rows = [], nextCursor = null) {
  return { data: rows, nextCursor };
}
