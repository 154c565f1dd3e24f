import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { recipes } from './index.ts';
import { CATALOGUE_REVISION } from './revision.ts';

const LEXICON_DIRECTORY = path.join(__dirname, '../foods');

/** The lexicon's rules decide normalized names as much as its data does, so both are read. */
function readLexiconSource() {
  return readdirSync(LEXICON_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .sort()
    .map(fileName => readFileSync(path.join(LEXICON_DIRECTORY, fileName), 'utf8'))
    .join('')
    .replace(/\s+/g, ' ');
}

const getHash = text => createHash('sha256').update(text).digest('hex');

it('after a change to the recipes or the lexicon, increase CATALOGUE_REVISION and run `npx jest shared/catalogue/revision -u`', () => {
  expect({
    revision: CATALOGUE_REVISION,
    recipesHash: getHash(JSON.stringify(recipes)),
    lexiconHash: getHash(readLexiconSource()),
  }).toMatchSnapshot();
});
