export function PendingCaptures() {
  return null;
}
