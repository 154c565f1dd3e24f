/**
 * Spelling rules, tried in order at each position. The dictionary has nearly all native English
 * words, so vowels default to the values that loanwords have ("harissa", "burrata").
 */
const RULES: readonly (readonly [pattern: string, phones: string])[] = [
  ['(?<=([^aeiou]))\\1', ''],
  ["'", ''],
  ['ettes?$', 'EH T'],
  ['(?<=[^aeiou])le(?=s?$)', 'AH L'],
  ['(?<=[aeiou].*[^aeiou])e(?=s?$)', ''],
  ['(?<=[^td])ed$', 'D'],
  ['(?<=[aeioubdglmnrvwy])s$', 'Z'],
  ['tion', 'SH AH N'],
  ['igh', 'AY'],
  ['eau', 'OW'],
  ['tch', 'CH'],
  ['sch|sh|sc(?=[ei])', 'SH'],
  ['cch|ck|qu(?=es?$)', 'K'],
  ['ch|cc(?=[ei])', 'CH'],
  ['th', 'TH'],
  ['ph', 'F'],
  ['qu', 'K W'],
  ['wh', 'W'],
  ['ng(?![aeiou])', 'NG'],
  ['gn', 'N Y'],
  ['zz', 'T S'],
  ['gh', 'G'],
  ['dg|g(?=[ey])|j', 'JH'],
  ['c(?=[eiy])', 'S'],
  ['c|q', 'K'],
  ['x', 'K S'],
  ['(?<=[^aeiou])h|h(?![aeiouy])', ''],
  ['h', 'HH'],
  ['ee|ea|ie|ey$', 'IY'],
  ['oo|ou|ew|ue', 'UW'],
  ['ai|ay|ei|ey', 'EY'],
  ['oi|oy', 'OY'],
  ['oa|ow|oe', 'OW'],
  ['au|aw', 'AO'],
  ['[eiu]r(?![aeiour])', 'ER'],
  ['or', 'AO R'],
  ['a(?=[^aeiou]es?$)', 'EY'],
  ['a(?=s?$)|[ae](?=[ln]s?$)', 'AH'],
  ['a(?=r|[^aeiou][aeiou])', 'AA'],
  ['a', 'AE'],
  ['e$', 'EY'],
  ['e', 'EH'],
  ['i(?=[^aeiou]{2}|[^aeious]$)', 'IH'],
  ['y(?=[aeiou])', 'Y'],
  ['i|y', 'IY'],
  ['o(?=[^aeiou]{2})', 'AA'],
  ['o', 'OW'],
  ['u(?=[^aeiou]{2}|[^aeious]$)', 'AH'],
  ['u', 'UW'],
];
const STICKY_RULES = RULES.map(([pattern, phones]) => ({
  pattern: new RegExp(pattern, 'y'),
  phones,
}));

function matchRule(word: string, index: number): { length: number; phones: string } {
  for (const { pattern, phones } of STICKY_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(word);
    if (match?.[0]) return { length: match[0].length, phones };
  }
  // Every consonant without a rule is the name of its phone.
  return { length: 1, phones: word.charAt(index).toUpperCase() };
}

/** Guesses the ARPAbet phones of `word`, which holds only the letters a to z. */
export function guessPronunciation(word: string): string {
  const phones: string[] = [];
  for (let index = 0; index < word.length;) {
    const match = matchRule(word, index);
    if (match.phones) phones.push(match.phones);
    index += match.length;
  }
  return phones.join(' ');
}
