import { samplePixel, type GrayImage } from '../decode/gray-image.js';
import { rotatePoint, toImagePoint, type TextBox } from './text-box.js';

/** Resamples the contents of `box` into an upright, straightened image of the given size. */
export function cropBox(image: GrayImage, box: TextBox, width: number, height: number): GrayImage {
  const pixels = new Uint8Array(width * height);
  const rowStep = rotatePoint({ x: 0, y: box.height / height }, box.angle);
  for (let column = 0; column < width; column++) {
    const offset = ((column + 0.5) / width - 0.5) * box.width;
    const top = toImagePoint(box, { x: offset, y: box.curvature * offset ** 2 - box.height / 2 });
    for (let row = 0; row < height; row++) {
      const x = top.x + (row + 0.5) * rowStep.x;
      const y = top.y + (row + 0.5) * rowStep.y;
      pixels[row * width + column] = samplePixel(image, x, y);
    }
  }
  return { pixels, width, height };
}
