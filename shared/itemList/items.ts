import type { CalendarDate } from '../dates.ts';
import type { Location } from '../enums.ts';
import type { ItemPhrase, NamePhrase } from './names.ts';
import { combineAmounts, type StatedAmount } from './readAmount.ts';
import type { StatedPrice } from './readPrice.ts';

/** What a row states about one item. `start` and `end` are offsets into the row. */
export interface StatedItem {
  name: NamePhrase;
  amount?: StatedAmount;
  price?: StatedPrice;
  location?: Location;
  /** Null when a date is stated but cannot be read. */
  useBy?: CalendarDate | null;
  /** True for a negated name ("no eggs"), and for an unknown word in a sentence ("hi love"). */
  isDoubtful: boolean;
  start: number;
  end: number;
}

type AmountPhrase = Extract<ItemPhrase, { kind: 'amount' }>;

const isSeparator = (phrase: ItemPhrase) =>
  phrase.kind === 'punctuation' || phrase.kind === 'conjunction';

/** Splits at conjunctions and commas, except inside "two, sorry, three" and "two, um, lemons". */
function splitClauses(phrases: readonly ItemPhrase[]): ItemPhrase[][] {
  const clauses: ItemPhrase[][] = [];
  let clause: ItemPhrase[] = [];
  let isAmountOpen = false;
  for (const [index, phrase] of phrases.entries()) {
    const isInterruption = [phrases[index - 1], phrases[index + 1]].some(
      neighbour => neighbour?.kind === 'hesitation' || neighbour?.kind === 'correction',
    );
    if (phrase.kind === 'amount' || phrase.kind === 'name') isAmountOpen = phrase.kind === 'amount';
    if (isSeparator(phrase) && !(phrase.kind === 'punctuation' && isAmountOpen && isInterruption)) {
      clauses.push(clause);
      clause = [];
    }
    clause.push(phrase);
  }
  return [...clauses, clause];
}

/** True for "milk 2 l eggs 12", where each amount follows its name. */
function hasTrailingAmounts(clause: readonly ItemPhrase[]): boolean {
  const kinds = clause.map(({ kind }) => kind).filter(kind => kind === 'name' || kind === 'amount');
  return kinds[0] === 'name' && kinds[kinds.length - 1] === 'amount';
}

/** A correction that states only a number keeps the unit: "two kilos, sorry, three". */
function correctAmount(previous: StatedAmount | undefined, amount: StatedAmount): StatedAmount {
  const isBareNumber = amount.unit === null && !amount.hasContainer;
  return previous && isBareNumber ? { ...previous, quantity: amount.quantity } : amount;
}

class ItemCollector {
  readonly items: StatedItem[] = [];
  private openAmount: AmountPhrase | undefined;
  private isCorrecting = false;
  private isNegating = false;
  private clauseHasFiller = false;
  /** The first item that a following "in the freezer" applies to. */
  private locationScopeStart = 0;

  constructor(private defaultLocation: Location | undefined) {}

  addClause(clause: readonly ItemPhrase[], isHeading: boolean): void {
    const isAmountTrailing = hasTrailingAmounts(clause);
    this.isNegating = false;
    this.clauseHasFiller = clause.some(({ kind }) => kind === 'filler');
    for (const phrase of clause) {
      if (phrase.kind === 'location' && (isHeading || this.items.length === 0)) {
        this.defaultLocation = phrase.location;
      } else {
        this.addPhrase(phrase);
      }
      if (isAmountTrailing) this.attachOpenAmount();
    }
    // In "six eggs and five hundred" the amount belongs to an item that was never named.
    const isNewItem = clause[0]?.kind === 'conjunction' || !this.canCompleteLastAmount();
    if (isNewItem && !this.isCorrecting && !clause.some(({ kind }) => kind === 'name')) {
      this.openAmount = undefined;
    }
    this.attachOpenAmount();
  }

  private get lastItem(): StatedItem | undefined {
    return this.items[this.items.length - 1];
  }

  /** True when the last item has no amount, or the open amount is the size of its containers. */
  private canCompleteLastAmount(): boolean {
    const amount = this.lastItem?.amount;
    if (!amount) return true;
    return amount.hasContainer && amount.unit === null && Boolean(this.openAmount?.amount.unit);
  }

  private addPhrase(phrase: ItemPhrase): void {
    switch (phrase.kind) {
      case 'name':
        this.addName(phrase);
        return;
      case 'amount':
        this.addAmount(phrase);
        return;
      case 'price':
        this.updateLastItem({ price: phrase.price, end: phrase.end });
        return;
      case 'useBy':
        this.updateLastItem({ useBy: phrase.useBy, end: phrase.end });
        return;
      case 'location':
        this.addLocation(phrase.location, phrase.end);
        return;
      case 'correction':
        this.isCorrecting = true;
        return;
      case 'negation':
        this.isNegating = true;
        return;
      case 'retraction':
        this.items.pop();
        return;
      case 'conjunction':
        this.isCorrecting = false;
        return;
      case 'punctuation':
        this.locationScopeStart = this.items.length;
        return;
      case 'hesitation':
      case 'filler':
        return;
    }
  }

  private updateLastItem(fields: Partial<StatedItem>): void {
    if (this.lastItem) Object.assign(this.lastItem, fields);
    this.isCorrecting = false;
  }

  /** True for "two pounds" in "beef two pounds twelve eggs", once the second amount is reached. */
  private isOpenAmountTrailing(): boolean {
    const { lastItem, openAmount } = this;
    if (this.isCorrecting || !lastItem || lastItem.amount || !openAmount?.amount.unit) return false;
    return openAmount.start <= lastItem.end + 1;
  }

  private addAmount(phrase: AmountPhrase): void {
    if (this.isOpenAmountTrailing()) this.attachOpenAmount();
    const open = this.openAmount;
    if (!open) {
      this.openAmount = phrase;
      return;
    }
    const amount = this.isCorrecting ? correctAmount(open.amount, phrase.amount) : phrase.amount;
    this.openAmount = { ...phrase, amount, start: open.start };
    this.isCorrecting = false;
  }

  private addName(name: NamePhrase): void {
    const corrected = this.isCorrecting ? this.items.pop() : undefined;
    this.items.push({
      location: this.defaultLocation,
      start: this.openAmount?.start ?? name.start,
      ...corrected,
      amount: this.openAmount?.amount ?? corrected?.amount,
      name,
      isDoubtful: this.isNegating || (this.clauseHasFiller && !name.hasFood && !this.openAmount),
      end: name.end,
    });
    this.openAmount = undefined;
    this.isCorrecting = false;
  }

  private addLocation(location: Location, end: number): void {
    const scopeStart = Math.min(this.locationScopeStart, this.items.length - 1);
    for (const item of this.items.slice(scopeStart)) item.location = location;
    this.locationScopeStart = this.items.length;
    this.updateLastItem({ end });
  }

  /** Gives an amount that no name follows to the previous item. */
  private attachOpenAmount(): void {
    const { lastItem, openAmount } = this;
    if (!lastItem || !openAmount) return;
    const stated = lastItem.amount;
    const amount = this.isCorrecting
      ? correctAmount(stated, openAmount.amount)
      : stated && (combineAmounts(stated, openAmount.amount) ?? stated);
    this.updateLastItem({ amount: amount ?? openAmount.amount, end: openAmount.end });
    this.openAmount = undefined;
  }
}

const isColon = (phrase: ItemPhrase | undefined) =>
  phrase?.kind === 'punctuation' && phrase.text === ':';

/** Removes the label of "Dairy: milk, cheese", but not the name in "rice: 1 kg". */
function removeLabel(phrases: readonly ItemPhrase[]): readonly ItemPhrase[] {
  const colonIndex = phrases.findIndex(isColon);
  if (colonIndex < 0) return phrases;
  const [label, rest] = [phrases.slice(0, colonIndex), phrases.slice(colonIndex + 1)];
  const [firstClause = []] = splitClauses(rest);
  const isLabel =
    label.every(({ kind }) => kind !== 'amount' && kind !== 'location') &&
    !rest.some(isColon) &&
    firstClause.some(phrase => phrase.kind === 'name' && phrase.hasFood);
  return isLabel ? rest : phrases;
}

/** Collects the items of one row. `defaultLocation` comes from a heading above the row. */
export function collectItems(
  phrases: readonly ItemPhrase[],
  defaultLocation: Location | undefined,
): StatedItem[] {
  const collector = new ItemCollector(defaultLocation);
  const clauses = splitClauses(removeLabel(phrases));
  for (const [index, clause] of clauses.entries()) {
    collector.addClause(clause, isColon(clauses[index + 1]?.[0]));
  }
  return collector.items;
}
