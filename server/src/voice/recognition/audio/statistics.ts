export function getMean(values: readonly number[] | Float32Array): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function getMeanSquare(values: readonly number[] | Float32Array): number {
  let sum = 0;
  for (const value of values) sum += value * value;
  return sum / values.length;
}

/** Returns the value below which `fraction` of `values` lie. */
export function getQuantile(values: readonly number[] | Float32Array, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}
