import type { StockEntry } from './stockIndex';

/**
 * The base quantity that the lines of one recipe have left of each entry. A recipe draws on about
 * ten entries, and for so few two arrays are faster than a Map.
 */
export class Remainders {
  private readonly entries: StockEntry[] = [];
  private readonly baseQuantities: number[] = [];

  get(entry: StockEntry): number {
    const index = this.entries.indexOf(entry);
    return index < 0 ? entry.baseQuantity : (this.baseQuantities[index] ?? 0);
  }

  set(entry: StockEntry, baseQuantity: number): void {
    let index = this.entries.indexOf(entry);
    if (index < 0) index = this.entries.push(entry) - 1;
    this.baseQuantities[index] = baseQuantity;
  }
}
