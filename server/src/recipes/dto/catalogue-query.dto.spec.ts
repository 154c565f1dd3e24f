import { plainToInstance } from 'class-transformer';
import { expect, it, onTestFinished, vi } from 'vitest';
import { CatalogueQueryDto } from './catalogue-query.dto.js';

it.each([
  ['UTC', '2026-05-01T10:00:00.000Z'],
  ['a positive offset', '2026-05-01T12:00:00+02:00'],
  ['a negative offset', '2026-05-01T05:00:00-05:00'],
  ['an offset whose plus sign was not escaped', '2026-05-01T12:00:00 02:00'],
  ['no offset', '2026-05-01T10:00:00'],
  ['a space before the time', '2026-05-01 10:00'],
])('reads since with %s, whatever the time zone of the server', (_description, since) => {
  vi.stubEnv('TZ', 'America/New_York');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(plainToInstance(CatalogueQueryDto, { since }).since).toEqual(
    new Date('2026-05-01T10:00:00Z'),
  );
});
