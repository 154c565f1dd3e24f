import type { ItemDraft } from '../domain/inventory/item';
import { addItems } from '../services/inventory/itemActions';
import { TODAY } from './fakeDevice';
import type { TestServices } from './testServices';

export function buildDraft(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    name: 'Rice',
    quantity: 500,
    unit: 'g',
    category: 'grain',
    location: 'pantry',
    purchasedAt: TODAY,
    useBy: null,
    isUseByEstimated: false,
    pricePaid: null,
    ...overrides,
  };
}

/** Stores one item for each set of overrides, and returns the items. */
export function seedItems(services: TestServices, ...overrides: Partial<ItemDraft>[]) {
  return addItems(services, { drafts: overrides.map(buildDraft), source: 'manual' });
}
