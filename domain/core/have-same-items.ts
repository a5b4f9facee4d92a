/** Compares the items by identity. */
export function haveSameItems<Item>(a: Item[], b: Item[]): boolean {
  return a.length === b.length && a.every((item, index) => item === b[index]);
}
