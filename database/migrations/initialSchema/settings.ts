export const SETTINGS_SCHEMA = [
  `CREATE TABLE settings (
    id TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`,
];
