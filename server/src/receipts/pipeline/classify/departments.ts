import { distance } from 'fastest-levenshtein';

export type Department = 'produce' | 'dairy' | 'meat' | 'fish' | 'frozen' | 'non_food' | 'general';

const HEADERS: Record<Department, string> = {
  produce:
    'produce, fresh produce, fruit veg, fruit vegetables, fruits vegetables, fruit and veg, greengrocery, vegetables',
  dairy: 'dairy, dairy eggs, dairy products',
  meat: 'meat, meats, fresh meat, butcher, butchery, poultry, meat poultry, meat seafood, meat fish',
  fish: 'seafood, fishmonger, fish counter',
  frozen: 'frozen, frozen food, frozen foods, freezer, frozen grocery, groc frozen',
  non_food: `household, home, health beauty, health and beauty, health beauty care, hba, hbc, beauty, personal care,
    pharmacy, pet, pets, pet care, pet supplies, cleaning, cleaning supplies, laundry, laundry cleaning and closet,
    general merchandise, gen merchandise, gen merch, non food, nonfood, non edible, groc nonedible, apparel, clothing,
    toys, electronics, stationery, stationery office, entertainment electronics, hardware, garden, floral, kitchen,
    toiletries, whole body, homeware, sporting goods, automotive, seasonal, paper goods`,
  general: `grocery, groceries, dry goods, dry grocery, pantry, food cupboard, ambient, bakery, baked goods,
    bakery commercial, bakery instore, in store bakery, deli, delicatessen, service deli, refrigerated, chilled, fridge,
    refrig frozen, beverages, drinks, liquor, alcohol, beer wine, wine spirits, snacks, bulk, bulk foods,
    natural foods, prepared foods, home meal replacement, specialty, international, miscellaneous, misc, other,
    baby, food, fresh, fresh food, salad bar, taxable grocery`,
};

const MIN_LENGTH_FOR_MISREADING = 7;

const DEPARTMENT_HEADERS = (Object.keys(HEADERS) as Department[]).flatMap(department =>
  HEADERS[department].split(',').map(header => ({ department, key: toKey(header) })),
);

function toKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z]|department|dept/g, '');
}

/** Returns the department that `description` is a header of, such as "27-PRODUCE". */
export function findDepartment(description: string): Department | null {
  const descriptionKey = toKey(description);
  const maxDistance = descriptionKey.length >= MIN_LENGTH_FOR_MISREADING ? 1 : 0;
  return (
    DEPARTMENT_HEADERS.find(({ key }) => distance(key, descriptionKey) <= maxDistance)
      ?.department ?? null
  );
}
