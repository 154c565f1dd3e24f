import sharp from 'sharp';

export const RECEIPT_ROWS = [
  ['BANANAS', '1.20'],
  ['WHOLE MILK', '2.49'],
  ['CHEDDAR CHEESE', '3.75'],
  ['TOTAL', '7.44'],
];

export function renderReceipt(rows = RECEIPT_ROWS): Promise<Buffer> {
  const text = rows.map(([name, price], index) => {
    const y = 80 + index * 50;
    return `<text x="40" y="${y}">${name}</text><text x="560" y="${y}" text-anchor="end">${price}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="${120 + rows.length * 50}" font-family="monospace" font-size="30">${text.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}

/** Returns a WAV file of 16-bit mono samples at 16 kHz. */
export function createSilentRecording(seconds: number): Buffer {
  const byteCount = seconds * 32_000;
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + byteCount, 4);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(16_000, 24); // Sample rate
  header.writeUInt32LE(32_000, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.writeUInt32LE(byteCount, 40);
  return Buffer.concat([header, Buffer.alloc(byteCount)]);
}
