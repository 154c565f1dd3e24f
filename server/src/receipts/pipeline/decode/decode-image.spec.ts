import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { renderReceipt } from '../../../../test/receipts/render-receipt.js';
import { decodeImage } from './decode-image.js';

function createImage(width: number, height: number, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('decodeImage', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('decodes %s to one byte per pixel', async format => {
    const image = await decodeImage(await createImage(40, 30).toFormat(format).toBuffer());
    expect([image.width, image.height, image.pixels.length]).toEqual([40, 30, 1200]);
  });

  it.each(['cmyk', 'b-w'])('decodes a JPEG in the %s colour space', async colourSpace => {
    const image = await decodeImage(
      await createImage(40, 30).toColourspace(colourSpace).jpeg().toBuffer(),
    );
    expect(image.pixels).toHaveLength(1200);
  });

  it('decodes a 16-bit PNG', async () => {
    const image = await decodeImage(
      await createImage(40, 30).toColourspace('rgb16').png().toBuffer(),
    );
    expect([...image.pixels]).toEqual(Array(1200).fill(255));
  });

  it('applies the EXIF orientation', async () => {
    const file = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await decodeImage(file)).toMatchObject({ width: 30, height: 40 });
  });

  it('puts a transparent image on white', async () => {
    const image = await decodeImage(await createImage(4, 4, 'transparent').png().toBuffer());
    expect(image.pixels[0]).toBe(255);
  });

  it('refuses an empty file', async () => {
    await expect(decodeImage(new Uint8Array())).rejects.toMatchObject({
      name: 'MediaError',
      reason: 'unreadable',
      message: 'The image file is empty.',
    });
  });

  it.each([
    ['text', async () => Buffer.from('milk 1.29')],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['TIFF', () => createImage(9, 9).tiff().toBuffer()],
  ])('refuses %s', async (_, createFile) => {
    await expect(decodeImage(await createFile())).rejects.toThrow('not a JPEG, PNG or WebP');
  });

  it.each([
    ['jpeg', 0.01],
    ['jpeg', 0.5],
    ['png', 0.5],
    ['webp', 0.5],
  ] as const)('refuses a %s file cut to %d of its length', async (format, share) => {
    const file = await sharp(await renderReceipt([['MILK', '1.29']], { margin: 4 }))
      .toFormat(format)
      .toBuffer();
    await expect(decodeImage(file.subarray(0, share * file.length))).rejects.toThrow(
      'damaged or incomplete',
    );
  });

  it('refuses a progressive file that would take too much memory', async () => {
    const file = await createImage(7000, 6000)
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer();
    await expect(decodeImage(file)).rejects.toThrow('too large for a progressive file');
  });

  it('refuses too many pixels from the header alone', async () => {
    const file = await createImage(9000, 8000).jpeg().toBuffer();
    await expect(decodeImage(file.subarray(0, 2000))).rejects.toMatchObject({
      reason: 'too_large',
      message: 'The image is 9000 × 8000 pixels. The limit is 64 megapixels.',
    });
  });
});
