/** Compares by UTF-16 code unit, so that no order depends on the device locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
