/** Compares by code unit, which orders ISO times and ids correctly and is far faster than `localeCompare` on Hermes. */
export function compareText(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}
