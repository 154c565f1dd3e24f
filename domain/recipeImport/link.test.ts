import { findLink, getHostName } from '.';

test.each([
  'https://food.example/pie?id=1',
  'http://food.example/pie?id=1',
  'HTTPS://food.example/pie?id=1',
  '  food.example/pie?id=1\n',
  'Try this: https://food.example/pie?id=1. So good!',
  'Mrs.Smith’s (food.example/pie?id=1)',
  '[Pie](https://food.example/pie?id=1)',
])('%j gives the https link', text => {
  expect(findLink(text)).toBe('https://food.example/pie?id=1');
});

test.each([
  '',
  'apple pie',
  '1.5',
  'ftp://food.example/pie',
  'file:///pie.html',
  'https://cook:secret@food.example',
  'https://kitchen/pie',
])('%j has no link', text => {
  expect(findLink(text)).toBeNull();
});

test('the host name leaves out "www"', () => {
  expect(getHostName('https://www.food.example/pie')).toBe('food.example');
});
