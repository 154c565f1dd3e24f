import { splitRows, type Row } from '../../shared/itemList/rows';

const STEP_LABEL = /^(?:#+ ?)?(?:step ?\d{1,3}\b[\s.:)–—-]*|\d{1,3}$)/i;
const SENTENCE_BOUNDARY =
  /(?<=[^\s.][^\s.][.!])(?<!\b(?:approx|tbsp|tsp|oz|lb)\.) (?=[A-Z]|\d{1,2}[.)] )/;
/** A shorter row ended by choice, and not because a mail or a PDF wrapped it. */
const MIN_WRAPPED_ROW_LENGTH = 40;

function isContinuation(row: Row, previous: Row | undefined, isMarkedList: boolean): boolean {
  if (!previous || row.hasMarker || previous.isBeforeBlankRow || previous.isHeading) return false;
  const isUnfinished =
    previous.text.length >= MIN_WRAPPED_ROW_LENGTH && /[^.!:]$/.test(previous.text);
  return isMarkedList || (isUnfinished && /^[a-z\d]/.test(row.text));
}

/** Joins wrapped rows, drops "Step 1" labels and puts a subheading before the step under it. */
export function joinStepRows(rows: readonly Row[]): string[] {
  const steps: string[][] = [];
  const isMarkedList = rows[0]?.hasMarker ?? false;
  let subheading = '';
  for (const [index, row] of rows.entries()) {
    const text = row.text.replace(STEP_LABEL, '').replace(/^#+ /, '');
    if (text === '') continue;
    const previousStep = steps[steps.length - 1];
    if (row.isHeading && index < rows.length - 1) {
      subheading += `${text.replace(/:$/, '')}: `;
    } else if (
      previousStep &&
      text === row.text &&
      isContinuation(row, rows[index - 1], isMarkedList)
    ) {
      previousStep.push(text);
    } else {
      steps.push([subheading + text]);
      subheading = '';
    }
  }
  return steps.map(parts => parts.join(' '));
}

/** Returns one step a line, without numbering. */
export function splitSteps(text: string): string[] {
  return joinStepRows(splitRows(text));
}

/** Splits a method that is one paragraph into its sentences, since Cook Mode shows one step a page. */
export function splitSoleParagraph(steps: readonly string[]): string[] {
  const [paragraph] = steps;
  if (paragraph === undefined || steps.length > 1) return [...steps];
  return splitSteps(paragraph.split(SENTENCE_BOUNDARY).join('\n\n'));
}
