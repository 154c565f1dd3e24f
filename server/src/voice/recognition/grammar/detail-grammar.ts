import { MONTH_WORDS, WEEKDAY_WORDS } from '../../../../../shared/itemList/dateWords.js';
import { ORDINAL_WORDS } from '../../../../../shared/itemList/numberWords.js';
import { listCardinals } from './amount-grammar.js';
import { connectStates, type Transition } from './transitions.js';

const ORDINALS = [...ORDINAL_WORDS.keys()];
const DAYS_OF_MONTH = [
  ...ORDINALS,
  ...ORDINALS.slice(0, 9).map(ordinal => `twenty ${ordinal}`),
  'thirty first',
];

const LOCATIONS = [
  connectStates('afterFood', 'preposition', 0.06, 'in the'),
  connectStates('afterFood', 'preposition', 0.03, 'to the, for the, into the, in my, to my'),
  connectStates('start', 'preposition', 0.01, 'in the'),
  connectStates('preposition', 'afterFood', 0.9, 'fridge, freezer, pantry'),
  connectStates('preposition', 'afterFood', 0.1, 'cupboard, refrigerator'),
];

const DATES = [
  connectStates('afterFood', 'useBy', 0.01, 'use by'),
  connectStates(
    'afterFood',
    'useBy',
    0.01,
    'best before, expires, expires on, expiring, good until',
  ),
  connectStates('useBy', 'afterFood', 0.6, [...WEEKDAY_WORDS, 'today', 'tomorrow', 'next week']),
  connectStates(
    'useBy',
    'afterFood',
    0.05,
    WEEKDAY_WORDS.map(weekday => `next ${weekday}`),
  ),
  connectStates(
    'useBy',
    'period',
    0.15,
    ['a', ...listCardinals(1, 10)].map(count => `in ${count}`),
  ),
  connectStates('period', 'afterFood', 1, 'day, days, week, weeks, month, months'),
  connectStates('useBy', 'dayFirst', 0.1, 'the'),
  connectStates('dayFirst', 'afterDay', 1, DAYS_OF_MONTH),
  connectStates('afterDay', 'afterFood', 0.4),
  connectStates(
    'afterDay',
    'afterFood',
    0.6,
    MONTH_WORDS.map(month => `of ${month}`),
  ),
  connectStates('useBy', 'afterMonth', 0.1, MONTH_WORDS),
  connectStates('afterMonth', 'afterMonth', 0.3, 'the'),
  connectStates('afterMonth', 'afterFood', 0.7, DAYS_OF_MONTH),
];

const PRICES = [
  connectStates('afterFood', 'price', 0.005, 'for'),
  connectStates('afterFood', 'price', 0.001, 'at, costing'),
  connectStates('price', 'majorNumber', 0.85, listCardinals(1, 20)),
  connectStates('price', 'cents', 0.15),
  connectStates('majorNumber', 'majorUnit', 0.8, 'dollars, pounds, euros, dollar, pound, euro'),
  connectStates('majorNumber', 'cents', 0.1),
  connectStates('majorUnit', 'afterPrice', 0.5),
  connectStates('majorUnit', 'cents', 0.5),
  connectStates('cents', 'afterCents', 0.5, listCardinals(20, 90)),
  connectStates(
    'cents',
    'afterCents',
    0.5,
    listCardinals(20, 90).flatMap(tens => [`${tens} five`, `${tens} nine`]),
  ),
  connectStates('afterCents', 'afterPrice', 0.7),
  connectStates('afterCents', 'afterPrice', 0.3, 'cents, pence'),
  connectStates('afterPrice', 'afterFood', 0.9),
  connectStates('afterPrice', 'afterFood', 0.1, 'each'),
];

/** From `afterFood`, through a location, a date or a price, back to `afterFood`. */
export const DETAIL_TRANSITIONS: readonly Transition[] = [...LOCATIONS, ...DATES, ...PRICES].flat();
