/** An integer number of hundredths of the device's currency. */
export type MinorUnits = number;

export function toMinorUnits(majorUnits: number): MinorUnits {
  return Math.round(majorUnits * 100);
}

export function toMajorUnits(minorUnits: MinorUnits): number {
  return minorUnits / 100;
}
