import { resizeImage, type GrayImage } from '../decode/gray-image.js';
import { getModels, runModel } from '../models/models.js';
import { clamp } from '../statistics.js';
import { findRegions } from './find-regions.js';
import { fitBoxes } from './fit-boxes.js';
import type { TextBox } from './text-box.js';

const SIDE_MULTIPLE = 32;
const MAX_SIDE = 6400;
/** The ImageNet statistics that the detector was trained with. */
const CHANNELS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

/** Finds the text in `image`, resized to about `pixelCount` pixels. Boxes are in `image` coordinates. */
export async function runDetector(image: GrayImage, pixelCount: number): Promise<TextBox[]> {
  const scale = Math.sqrt(pixelCount / (image.width * image.height));
  const input = await resizeImage(
    image,
    roundSide(image.width * scale),
    roundSide(image.height * scale),
  );
  const { detector } = await getModels();
  const probabilities = await runModel(detector, toPlanes(input), input);

  const scaleX = input.width / image.width;
  const scaleY = input.height / image.height;
  return fitBoxes(findRegions(probabilities, input.width)).map(box => ({
    center: { x: box.center.x / scaleX, y: box.center.y / scaleY },
    angle: Math.atan2(Math.sin(box.angle) / scaleY, Math.cos(box.angle) / scaleX),
    width: box.width * Math.hypot(Math.cos(box.angle) / scaleX, Math.sin(box.angle) / scaleY),
    height: box.height * Math.hypot(Math.sin(box.angle) / scaleX, Math.cos(box.angle) / scaleY),
    curvature: box.curvature * scale,
  }));
}

function roundSide(length: number): number {
  return clamp(Math.round(length / SIDE_MULTIPLE) * SIDE_MULTIPLE, SIDE_MULTIPLE, MAX_SIDE);
}

function toPlanes({ pixels }: GrayImage): Float32Array {
  const planes = new Float32Array(CHANNELS.length * pixels.length);
  CHANNELS.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < pixels.length; index++) {
      planes[channel * pixels.length + index] = ((pixels[index] ?? 0) / 255 - mean) / deviation;
    }
  });
  return planes;
}
