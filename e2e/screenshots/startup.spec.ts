import { SAMPLE_PANTRY, test } from '../support';

const FAILURES = [
  { name: 'database', sql: 'DROP TABLE inventoryItems', heading: 'Your pantry didn’t open' },
  { name: 'outdated', sql: 'PRAGMA user_version = 999', heading: 'Update Stillgood' },
  {
    name: 'crash',
    sql: "UPDATE inventoryItems SET useBy = 'invalid'",
    heading: 'Something went wrong',
  },
];

for (const { name, sql, heading } of FAILURES) {
  test(`startup failure: ${name}`, async ({ app, page, captureScreen }) => {
    await page.evaluate(items => window.automation.seedItems(items), SAMPLE_PANTRY);
    await page.evaluate(statement => window.automation.executeSql(statement), sql);
    await app.open();
    await page.getByRole('heading', { name: heading }).waitFor();
    await captureScreen(`startup-${name}`);
  });
}
