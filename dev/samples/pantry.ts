import type { Category, Location, Unit } from '../../shared/enums';

export interface SampleItem {
  name: string;
  quantity: number;
  unit: Unit;
  /** Defaults to 'other'. */
  category?: Category;
  /** Defaults to 'pantry'. */
  location?: Location;
  /** Days from today to the use-by date. Without it the item has no use-by date. */
  daysLeft?: number;
  /** In major currency units. */
  price?: number;
}

type SampleRow = [
  name: string,
  quantity: number,
  unit: Unit,
  category: Category,
  location: Location,
  daysLeft: number,
  price: number,
];

const SAMPLE_ROWS: SampleRow[] = [
  ['Spinach', 250, 'g', 'produce', 'fridge', 1, 2.98],
  ['Mushrooms', 300, 'g', 'produce', 'fridge', 2, 2.49],
  ['Chicken breast', 680, 'g', 'meat', 'fridge', 2, 7.48],
  ['Milk', 1.5, 'l', 'dairy', 'fridge', 3, 2.19],
  ['Coriander', 30, 'g', 'produce', 'fridge', -1, 0.99],
  ['Greek yogurt', 500, 'g', 'dairy', 'fridge', 6, 3.29],
  ['Tomatoes', 600, 'g', 'produce', 'fridge', 4, 2.75],
  ['Cucumber', 1, 'pcs', 'produce', 'fridge', 5, 0.89],
  ['Bell peppers', 3, 'pcs', 'produce', 'fridge', 7, 3.49],
  ['Spring onions', 100, 'g', 'produce', 'fridge', 5, 0.99],
  ['Carrots', 1, 'kg', 'produce', 'fridge', 18, 1.39],
  ['Lemons', 3, 'pcs', 'produce', 'fridge', 14, 1.5],
  ['Eggs', 12, 'pcs', 'dairy', 'fridge', 19, 3.24],
  ['Feta', 200, 'g', 'dairy', 'fridge', 12, 3.59],
  ['Cheddar', 350, 'g', 'dairy', 'fridge', 24, 4.29],
  ['Parmesan', 150, 'g', 'dairy', 'fridge', 45, 4.99],
  ['Butter', 250, 'g', 'dairy', 'fridge', 40, 3.79],
  ['Bananas', 5, 'pcs', 'produce', 'pantry', 3, 1.22],
  ['Bread', 600, 'g', 'grain', 'pantry', 4, 3.25],
  ['Onions', 6, 'pcs', 'produce', 'pantry', 28, 2.19],
  ['Garlic', 120, 'g', 'produce', 'pantry', 45, 1.29],
  ['Potatoes', 2, 'kg', 'produce', 'pantry', 21, 3.49],
  ['Rice', 1, 'kg', 'grain', 'pantry', 400, 2.89],
  ['Spaghetti', 500, 'g', 'grain', 'pantry', 420, 1.39],
  ['Rolled oats', 750, 'g', 'grain', 'pantry', 210, 2.59],
  ['Flour', 1.5, 'kg', 'grain', 'pantry', 240, 2.15],
  ['Sugar', 1, 'kg', 'other', 'pantry', 700, 1.79],
  ['Baking powder', 100, 'g', 'other', 'pantry', 300, 1.49],
  ['Honey', 340, 'g', 'other', 'pantry', 600, 4.75],
  ['Chickpeas', 800, 'g', 'canned', 'pantry', 540, 1.98],
  ['Canned tomatoes', 800, 'g', 'canned', 'pantry', 480, 2.18],
  ['Soy sauce', 250, 'ml', 'other', 'pantry', 360, 2.49],
  ['Ground cumin', 45, 'g', 'spice', 'pantry', 500, 1.89],
  ['Paprika', 50, 'g', 'spice', 'pantry', 500, 1.89],
  ['Peas', 750, 'g', 'frozen', 'freezer', 150, 2.29],
  ['Salmon', 480, 'g', 'fish', 'freezer', 60, 9.99],
];

export const SAMPLE_PANTRY: SampleItem[] = SAMPLE_ROWS.map(
  ([name, quantity, unit, category, location, daysLeft, price]) => ({
    name,
    quantity,
    unit,
    category,
    location,
    daysLeft,
    price,
  }),
);
