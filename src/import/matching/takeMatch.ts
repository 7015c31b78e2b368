/** Keeps matching linear when very many rows share an amount and a date. */
const MAX_SCAN_COUNT = 50;

/** Removes from stack and returns the topmost item that satisfies isMatch, among the top MAX_SCAN_COUNT. */
export function takeMatch<Item>(stack: Item[] | undefined, isMatch: (item: Item) => boolean): Item | undefined {
  if (stack === undefined) return undefined;
  const startIndex = Math.max(stack.length - MAX_SCAN_COUNT, 0);
  const offset = stack.slice(startIndex).findLastIndex(isMatch);
  return offset === -1 ? undefined : stack.splice(startIndex + offset, 1)[0];
}
