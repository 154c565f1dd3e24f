import fc from 'fast-check';
import { isCalendarDate } from '../dates.ts';
import { UNITS } from '../enums.ts';
import { foods } from '../foods/index.ts';
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '../limits.ts';
import { isIncludedByDefault } from '../parsedLine.ts';
import { parseItemList } from './index.ts';

// A Sunday.
const today = '2027-01-10';
const parseList = text => parseItemList(text, { today });
const summarizeList = text =>
  parseList(text).map(line => `${line.quantity} ${line.unit} ${line.name}`);
const getField = (text, field) => parseList(text).map(line => line[field]);

describe('amounts', () => {
  it.each([
    ['2 l milk', '2 l Milk'],
    ['milk 2l', '2 l Milk'],
    ['1,5 kg potatoes', '1.5 kg Potatoes'],
    ['1 1/2 cups flour', '1.5 cup Flour'],
    ['1½ l milk', '1.5 l Milk'],
    ['75 cl wine', '750 ml Wine'],
    ['two hundred and fifty grams of butter', '250 g Butter'],
    ['two fifty grams of butter', '250 g Butter'],
    ['two thousand five hundred grams of flour', '2500 g Flour'],
    ['one point two five litres of water', '1.25 l Water'],
    ['one and a half kilos of onions', '1.5 kg Onions'],
    ['a kilo and a half of rice', '1.5 kg Rice'],
    ['three quarters of a litre of cream', '0.75 l Cream'],
    ['a third of a cup of honey', '0.33333333 cup Honey'],
    ['a dozen eggs', '12 pcs Eggs'],
    ['half a dozen eggs', '6 pcs Eggs'],
    ['a couple of lemons', '2 pcs Lemons'],
    ['2 milk', '2 pcs Milk'],
    ['eggs x12', '12 pcs Eggs'],
    ['a quarter pound of ham', '113.398 g Ham'],
    ['1 lb 4 oz beef', '566.99 g Beef'],
    ['12 fl. oz. cream', '354.882 ml Cream'],
    ['two 400 gram cans of tomatoes', '800 g Canned tomatoes'],
    ['two four hundred gram cans of tomatoes', '800 g Canned tomatoes'],
    ['2 x 400g chickpeas', '800 g Chickpeas'],
    ['2 cans tomatoes (400 g)', '800 g Canned tomatoes'],
    ['two cans of tuna, 5 ounces each', '283.495 g Tuna'],
    ['1 and 1/2 cups sugar', '1.5 cup Sugar'],
    ['80/20 ground beef 1 kg', '1 kg 80/20 ground beef'],
    ['two percent milk', '1 pcs Two percent milk'],
    ['several lemons', '3 pcs Lemons'],
    ['two packs of six eggs', '12 pcs Eggs'],
    ['three cloves of garlic', '9 g Garlic'],
  ])('reads "%s"', (text, expected) => {
    expect(summarizeList(text)).toEqual([expected]);
  });

  it.each(['a dozen eggs and five hundred', 'a dozen eggs, five hundred'])(
    'ignores the amount with no name in "%s"',
    text => {
      expect(summarizeList(text)).toEqual(['12 pcs Eggs']);
    },
  );

  it('lets the decimal separator settle 1,500', () => {
    const [line] = parseItemList('1,500 kg flour', { today, decimalSeparator: ',' });
    expect(line.quantity).toBe(1.5);
  });

  it.each(['milk', '2 milk', 'two bags of rice'])('counts packs in "%s"', text => {
    expect(getField(text, 'isPackCount')).toEqual([true]);
  });

  it.each(['six eggs', 'three carrots', '500 g rice'])('counts the food itself in "%s"', text => {
    expect(getField(text, 'isPackCount')).toEqual([false]);
  });

  it.each(['0 apples', '100000 g rice'])('leaves "%s" unchecked', text => {
    expect(parseList(text).map(isIncludedByDefault)).toEqual([false]);
  });
});

describe('names', () => {
  it.each([
    ['milk, eggs and bread', ['Milk', 'Eggs', 'Bread']],
    ['milk eggs bread', ['Milk', 'Eggs', 'Bread']],
    ['salt and pepper', ['Salt', 'Pepper']],
    ['half and half and milk', ['Half and half', 'Milk']],
    ['okay so um I bought some rice, please', ['Rice']],
    ['raspberry yogurt', ['Raspberry yogurt']],
    ['garlic crackers, milk', ['Garlic crackers', 'Milk']],
    ['Zorblax milk', ['Zorblax milk']],
    ['butter, unsalted', ['Butter, unsalted']],
    ['2% milk', ['2% milk']],
    ['you know, some garlic, I guess', ['Garlic']],
    ['apples or pears', ['Apples', 'Pears']],
    ['olive oil (extra virgin)', ['Olive oil (extra virgin)']],
    ['Dairy: milk, cheese', ['Milk', 'Cheese']],
    ['milk: 2 l, eggs: 6', ['Milk', 'Eggs']],
    ['JALAPEÑOS', ['Jalapeños']],
    ['no added sugar jam', ['No added sugar jam']],
  ])('reads "%s"', (text, expected) => {
    expect(getField(text, 'name')).toEqual(expected);
  });

  it('names the canned food for a tin of a fresh one', () => {
    expect(getField('2 tins tomatoes, a can of cola', 'name')).toEqual(['Canned tomatoes', 'Cola']);
  });

  it('marks household goods as not food', () => {
    const text = 'loo roll\nbin bags\nwashing-up liquid\nrice paper';
    expect(getField(text, 'isFood')).toEqual([false, false, false, true]);
  });

  it('keeps a food that the lexicon does not know', () => {
    expect(summarizeList('200 g zorblax')).toEqual(['200 g Zorblax']);
  });

  it('pairs amounts with the names before them in a list with no commas', () => {
    expect(summarizeList('milk 2 l eggs 12')).toEqual(['2 l Milk', '12 pcs Eggs']);
  });

  it('reads a list that has one amount after its name and the next before', () => {
    expect(summarizeList('beef 1 kg twelve eggs')).toEqual(['1 kg Beef', '12 pcs Eggs']);
  });

  it('leaves an unknown word in a sentence unchecked', () => {
    expect(parseList('hi love, can you get milk').map(isIncludedByDefault)).toEqual([false, true]);
  });

  it.each(['no eggs, milk', "I didn't get eggs but I got milk", "we're out of eggs. Milk"])(
    'leaves the negated food in "%s" unchecked',
    text => {
      expect(parseList(text).map(isIncludedByDefault)).toEqual([false, true]);
    },
  );

  it('reads every food of the lexicon as one line', () => {
    const misreadNames = foods
      .map(food => food.name)
      .filter(name => summarizeList(`200 g ${name}`).join().toLowerCase() !== `200 g ${name}`);
    expect(misreadNames).toEqual([]);
  });
});

describe('corrections', () => {
  it.each([
    ['two, sorry, three lemons', ['3 pcs Lemons']],
    ['two… lemons', ['2 pcs Lemons']],
    ['two, um, lemons', ['2 pcs Lemons']],
    ['four apples, no, make that six apples, and a lime', ['6 pcs Apples', '1 pcs Lime']],
    ['two kilos of sugar, sorry, three', ['3 kg Sugar']],
    ['two lemons, I mean limes', ['2 pcs Limes']],
    ['two lemons and milk, scratch that', ['2 pcs Lemons']],
  ])('reads "%s"', (text, expected) => {
    expect(summarizeList(text)).toEqual(expected);
  });
});

describe('locations', () => {
  it.each([
    ['put the peas in the freezer', ['freezer']],
    ['milk, peas and salmon in the freezer', [null, 'freezer', 'freezer']],
    ['peas in the freezer and feta in the fridge', ['freezer', 'fridge']],
    ['Freezer: peas, salmon', ['freezer', 'freezer']],
    ['Freezer:\npeas\nFridge:\nmilk', ['freezer', 'fridge']],
  ])('reads %j', (text, expected) => {
    expect(getField(text, 'location')).toEqual(expected);
  });
});

describe('prices', () => {
  it.each([
    ['bread £1.20', 1.2],
    ['butter 250 g 2,49 €', 2.49],
    ['milk 1 l 1.29', 1.29],
    ['six eggs for two dollars fifty', 2.5],
    ['milk for one ninety nine', 1.99],
    ['butter two pounds fifty', 2.5],
    ['steak cost me twelve bucks', 12],
    ['2 lb chicken at $3.99/lb', 7.98],
    ['500 g cheese at £12 per kilo', 6],
    ['chicken at $3.99/lb', null],
    ['2 x 400 g chickpeas 50p each', 1],
    ['3 lemons 50p each', 1.5],
    ['two pounds of beef for five pounds', 5],
  ])('reads "%s"', (text, expected) => {
    expect(getField(text, 'price')).toEqual([expected]);
  });
});

describe('use-by dates', () => {
  it.each([
    ['use by Friday', '2027-01-15'],
    ['use-by tomorrow', '2027-01-11'],
    ['expires in three days', '2027-01-13'],
    ['best before 12 May', '2027-05-12'],
    ['best before May 12th, 2028', '2028-05-12'],
    ['use by the twenty first', '2027-01-21'],
    ['use by 30 December', '2026-12-30'],
    ['use by 2027-02-03', '2027-02-03'],
    ['goes off on Monday', '2027-01-11'],
    ['best before February 2028', '2028-02-29'],
    ['best before 04/2028', '2028-04-30'],
    ['use by 25/01', '2027-01-25'],
    ['use by 3.2.27', '2027-02-03'],
  ])('reads "%s"', (phrase, expected) => {
    expect(getField(`milk, ${phrase}`, 'useBy')).toEqual([expected]);
  });

  it.each(['03/04', '30 February'])('leaves the line unchecked for %s', date => {
    expect(parseList(`milk use by ${date}`).map(isIncludedByDefault)).toEqual([false]);
  });
});

describe('pasted lists', () => {
  it.each([
    ['bullets', '• 1.5 l milk\n- 6 eggs\n* rice'],
    ['checkboxes', '- [ ] 1.5 l milk\n- [x] 6 eggs\n☐ rice'],
    ['numbering', '1. 1.5 l milk\n2) 6 eggs\n(3) rice'],
    ['blank lines', '\n1.5 l milk\n\n\n6 eggs\n  \nrice\n'],
    ['a title', 'Shopping list\n1.5 l milk\n6 eggs\nrice'],
    ['a title above a blank line', 'Corner market\n\n1.5 l milk\n6 eggs\nrice'],
    ['a dated title', 'Costco run 6/14\n1.5 l milk\n6 eggs\nrice'],
    ['section headings', '## Cheese and milk\n1.5 l milk\n6 eggs\nOther:\nrice'],
    ['a code fence', '```text\n1.5 l milk\n6 eggs\nrice\n```'],
    ['upper case', '1.5 L MILK\n6 EGGS\nRICE'],
    ['Windows line ends', '\ufeff1.5 l milk\r\n6 eggs\r\nrice\r\n'],
    ['decimal commas', '1,5 l milk\n6 eggs\nrice'],
    ['no-break spaces', '1.5\u00a0l milk\n6\u00a0eggs\nrice'],
    ['spreadsheet columns', 'Item\tQuantity\nmilk\t1.5\tl\neggs\t6\nrice'],
  ])('gives the lines of a clean list with %s', (_, text) => {
    expect(summarizeList(text)).toEqual(['1.5 l Milk', '6 pcs Eggs', '1 pcs Rice']);
  });
});

describe('arbitrary text', () => {
  const fragment = fc.constantFrom(
    ...'milk|eggs|zorblax|two|hundred|thousand|half|a|and|of|point|dozen|kg|cans|x|0|7|1/0|0.001|99999999999|£|for|each|use by|in|days|May|31/12|sorry|no|scratch that|freezer|,|:|\n|-'.split(
      '|',
    ),
  );
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.array(fragment, { maxLength: 30, size: 'max' }).map(fragments => fragments.join(' ')),
  );
  const isInRange = line =>
    line.name.length >= 1 &&
    line.name.length <= MAX_NAME_LENGTH &&
    line.quantity >= MIN_QUANTITY &&
    line.quantity <= MAX_QUANTITY &&
    UNITS.includes(line.unit) &&
    (line.price === null || (line.price >= 0 && line.price <= MAX_PRICE)) &&
    (line.useBy === null || isCalendarDate(line.useBy));

  it('gives only values in range', () => {
    const property = fc.property(text, input => {
      expect(parseList(input).filter(line => !isInRange(line))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it.each(['milk ', 'two ', '1', '1,', 'a', 'point five ', 'zorblax ', '- ', '\n'])(
    'survives 20,000 repetitions of %j',
    repeated => {
      expect(parseList(repeated.repeat(20_000)).every(isInRange)).toBe(true);
    },
  );
});
