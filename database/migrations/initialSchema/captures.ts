export const CAPTURE_SCHEMA = [
  `CREATE TABLE captures (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    status TEXT NOT NULL,
    media TEXT NOT NULL,
    failedAttemptCount INTEGER NOT NULL,
    error TEXT,
    transcript TEXT,
    subtotal INTEGER,
    purchasedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  `CREATE TABLE reviewLines (
    id TEXT PRIMARY KEY NOT NULL,
    captureId TEXT NOT NULL REFERENCES captures (id) ON DELETE CASCADE,
    shoppingEntryId TEXT,
    parsed TEXT NOT NULL,
    draft TEXT NOT NULL,
    packCount REAL,
    doubt TEXT,
    isIncluded INTEGER NOT NULL,
    isCorrected INTEGER NOT NULL
  )`,
  'CREATE INDEX reviewLinesByCapture ON reviewLines (captureId)',
  `CREATE TABLE lineCorrections (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    location TEXT,
    amountChange TEXT NOT NULL
  )`,
];
