import type { GrayImage } from '../decode/gray-image.js';
import { cropBox } from '../detect/crop-box.js';
import type { TextBox } from '../detect/text-box.js';
import { getModels, runModel } from '../models/models.js';
import { clamp } from '../statistics.js';
import { decodeCharacters, type RecognizedText } from './decode-characters.js';

const INPUT_HEIGHT = 48;
const STEP_WIDTH = 8;
const MIN_INPUT_WIDTH = 32;
const MAX_INPUT_WIDTH = 1600;
/** The model also knows Chinese, which it would otherwise read into creases and logos. */
const LATIN_CHARACTER = /^[ -~£€¢×À-ÿ]$/;

let latinClasses: number[] | undefined;

/** Reads the text in `box`. `widthScale` stretches or condenses the characters first. */
export async function recognizeBox(
  image: GrayImage,
  box: TextBox,
  widthScale: number,
): Promise<RecognizedText> {
  const { recognizer, characters } = await getModels();
  latinClasses ??= characters.flatMap((character, index) =>
    LATIN_CHARACTER.test(character.normalize('NFKC')) ? [index] : [],
  );

  const stepCount = Math.ceil((widthScale * INPUT_HEIGHT * box.width) / box.height / STEP_WIDTH);
  const width = clamp(stepCount * STEP_WIDTH, MIN_INPUT_WIDTH, MAX_INPUT_WIDTH);
  const crop = cropBox(image, box, width, INPUT_HEIGHT);
  return decodeCharacters(
    await runModel(recognizer, toPlanes(crop), crop),
    characters,
    latinClasses,
  );
}

/** Stretches the contrast to [-1, 1], which evens out shadows and faded print. */
function toPlanes({ pixels }: GrayImage): Float32Array {
  const darkest = pixels.reduce((min, value) => Math.min(min, value), 255);
  const lightest = pixels.reduce((max, value) => Math.max(max, value), darkest + 1);
  const planes = new Float32Array(3 * pixels.length);
  pixels.forEach((value, index) => {
    planes[index] = (2 * (value - darkest)) / (lightest - darkest) - 1;
  });
  planes.copyWithin(pixels.length, 0, pixels.length);
  planes.copyWithin(2 * pixels.length, 0, pixels.length);
  return planes;
}
