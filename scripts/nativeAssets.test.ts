import { readdirSync, readFileSync } from 'node:fs';
import { DRAWN_ARTWORK_NAMES, NOTO_ARTWORK_NAMES } from '../shared/artwork';

const fontFileNames = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

test.each(fontFileNames)('Android has an identical copy of %s', fileName => {
  const copy = readFileSync(`android/app/src/main/assets/fonts/${fileName}`);
  expect(copy.equals(readFileSync(`assets/fonts/${fileName}`))).toBe(true);
});

test.each(fontFileNames)('iOS bundles and registers %s', fileName => {
  expect(readFileSync('ios/Stillgood.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `${fileName} in Resources`,
  );
  expect(readFileSync('ios/Stillgood/Info.plist', 'utf8')).toContain(`<string>${fileName}<`);
});

test('the generated images match the artwork names', () => {
  const expected = [...NOTO_ARTWORK_NAMES, ...DRAWN_ARTWORK_NAMES].map(name => `${name}.png`);
  expect(readdirSync('assets/artwork/images').sort()).toEqual(expected.sort());
});
