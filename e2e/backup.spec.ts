import { expect, test } from './support';

test('a backup with other line ends brings back deleted data', async ({ app, device, page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const settingsTab = page.getByRole('tab', { name: 'Settings' });
  await app.open({ items: [{ name: 'Crème fraîche', quantity: 200, unit: 'ml' }] });
  await settingsTab.click();
  await getButton(/^Backup/).click();
  const { fileName, content } = await device.readSharedFile(getButton('Save a backup'));
  await getButton('Go back').click();
  await getButton('Delete my data').click();
  await getButton('Delete everything').click();
  await getButton('Skip').click();

  await settingsTab.click();
  await getButton(/^Backup/).click();
  await device.chooseFile(getButton('Restore a backup'), {
    name: fileName,
    mimeType: 'application/json',
    buffer: Buffer.from(content.replaceAll('\n', '\r\n')),
  });
  await expect(page.getByText('0 now, 1 after')).toBeVisible();
  await getButton('Replace my data').click();

  await getButton('Go back').click();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(getButton(/^Crème fraîche, 200 ml/)).toBeVisible();
});
