export const INVENTORY_SCHEMA = [
  `CREATE TABLE inventoryItems (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    quantity REAL NOT NULL CHECK (quantity > 0),
    initialQuantity REAL NOT NULL CHECK (initialQuantity > 0),
    unit TEXT NOT NULL,
    category TEXT NOT NULL,
    location TEXT NOT NULL,
    purchasedAt TEXT NOT NULL,
    useBy TEXT,
    isUseByEstimated INTEGER NOT NULL,
    pricePaid INTEGER,
    countedValue INTEGER NOT NULL,
    source TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE TABLE removals (
    id TEXT PRIMARY KEY NOT NULL,
    outcome TEXT NOT NULL,
    name TEXT NOT NULL,
    normalizedName TEXT NOT NULL,
    quantity REAL NOT NULL,
    unit TEXT NOT NULL,
    value INTEGER NOT NULL,
    removedAt TEXT NOT NULL
  )`,
];
