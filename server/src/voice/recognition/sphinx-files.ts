import { GARBAGE_MARKER } from './grammar/garbage-grammar.js';
import { FINAL_STATE, START_STATE, type Transition } from './grammar/transitions.js';
import type { Pronouncer } from './pronunciation/pronouncer.js';

/** A phrase is one word to the decoder, so that it needs no states between its parts. */
function toDecoderWord(phrase: string): string {
  return phrase.replaceAll(' ', '_');
}

/** The inverse of `toDecoderWord`. It also drops the `(2)` of an alternative pronunciation. */
export function toPhrase(decoderWord: string): string {
  return decoderWord.replace(/\(\d+\)$/, '').replaceAll('_', ' ');
}

/** Formats `grammar` in Sphinx's FSG format. */
export function formatGrammar(grammar: readonly Transition[]): string {
  const states = [...new Set(grammar.flatMap(({ from, to }) => [from, to]))];
  return [
    'FSG_BEGIN list',
    `NUM_STATES ${states.length}`,
    `START_STATE ${states.indexOf(START_STATE)}`,
    `FINAL_STATE ${states.indexOf(FINAL_STATE)}`,
    ...grammar.map(({ from, to, probability, phrase }) =>
      ['TRANSITION', states.indexOf(from), states.indexOf(to), probability, toDecoderWord(phrase)]
        .join(' ')
        .trim(),
    ),
    'FSG_END\n',
  ].join('\n');
}

/** Formats the pronunciations of the phrases of `grammar` in CMU dictionary format. */
export function formatDictionary(grammar: readonly Transition[], pronouncer: Pronouncer): string {
  const phrases = new Set(grammar.map(({ phrase }) => phrase).filter(phrase => phrase !== ''));
  return [...phrases]
    .flatMap(phrase =>
      pronouncer
        .pronouncePhrase(phrase.replace(GARBAGE_MARKER, ''))
        .map(
          (phones, index) => `${toDecoderWord(phrase)}${index ? `(${index + 1})` : ''} ${phones}\n`,
        ),
    )
    .join('');
}
