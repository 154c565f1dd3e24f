import type { Point } from './text-box.js';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.6;
const MIN_PIXEL_COUNT = 12;

/** Returns the pixel centers of each connected region of text in the detector's output. */
export function findRegions(probabilities: Float32Array, width: number): Point[][] {
  const isVisited = new Uint8Array(probabilities.length);
  const regions: Point[][] = [];

  function visitPixel(index: number, queue: number[]): void {
    if (isVisited[index] || (probabilities[index] ?? 0) < MIN_PIXEL_PROBABILITY) return;
    isVisited[index] = 1;
    queue.push(index);
  }

  const queue: number[] = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    visitPixel(startIndex, queue);
    if (queue.length === 0) continue;

    let probabilitySum = 0;
    for (const index of queue) {
      probabilitySum += probabilities[index] ?? 0;
      if (index % width > 0) visitPixel(index - 1, queue);
      if (index % width < width - 1) visitPixel(index + 1, queue);
      visitPixel(index - width, queue);
      visitPixel(index + width, queue);
    }
    if (queue.length >= MIN_PIXEL_COUNT && probabilitySum / queue.length >= MIN_MEAN_PROBABILITY) {
      regions.push(
        queue.map(index => ({ x: (index % width) + 0.5, y: Math.floor(index / width) + 0.5 })),
      );
    }
    queue.length = 0;
  }
  return regions;
}
