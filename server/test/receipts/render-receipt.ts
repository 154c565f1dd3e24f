import sharp from 'sharp';

/** The text at the left and at the right edge of a printed row. */
export type PrintedRow = readonly [left: string, right?: string];

export interface RenderOptions {
  fontFamily?: string;
  /** In pixels. */
  fontSize?: number;
  /** Clockwise. */
  degrees?: number;
  /** How far the paper bends the rows, in font sizes. */
  curl?: number;
  hasShadow?: boolean;
  /** The width of the patterned table around the receipt, in font sizes. */
  margin?: number;
  isDarkMode?: boolean;
}

const PAPER_WIDTH_IN_FONT_SIZES = 27;
const LINE_HEIGHT = 1.25;
const CHANNEL_COUNT = 3;

/** Returns a JPEG that resembles a photo of a receipt with `rows`. */
export async function renderReceipt(
  rows: readonly PrintedRow[],
  options: RenderOptions = {},
): Promise<Buffer> {
  const { fontSize = 24, degrees = 0, curl = 0 } = options;
  const { data, info } = await sharp(Buffer.from(createSvg(rows, { ...options, fontSize })))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return sharp(bendRows(data, width, height, curl * fontSize), {
    raw: { width, height, channels: CHANNEL_COUNT },
  })
    .rotate(degrees, { background: '#5b4636' })
    .jpeg({ quality: 75 })
    .toBuffer();
}

function createSvg(
  rows: readonly PrintedRow[],
  options: RenderOptions & { fontSize: number },
): string {
  const { fontFamily = 'monospace', fontSize, hasShadow, margin = 0, isDarkMode } = options;
  const paperHeight = (rows.length + 4) * LINE_HEIGHT;
  const width = PAPER_WIDTH_IN_FONT_SIZES + 2 * margin;
  const height = paperHeight + 2 * margin;
  const texts = rows.map(([left, right = ''], index) => {
    const y = (index + 3) * LINE_HEIGHT;
    return `<text x="1" y="${y}">${escapeXml(left)}</text>
      <text x="${PAPER_WIDTH_IN_FONT_SIZES - 1}" y="${y}" text-anchor="end">${escapeXml(right)}</text>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" xml:space="preserve" width="${width * fontSize}" height="${height * fontSize}" viewBox="${-margin} ${-margin} ${width} ${height}">
    <pattern id="table" width="2" height="2" patternUnits="userSpaceOnUse">
      <rect width="2" height="2" fill="#5b4636"/><circle cx="1" cy="1" r="0.6" fill="#c9b48f"/>
    </pattern>
    <rect x="${-margin}" y="${-margin}" width="${width}" height="${height}" fill="url(#table)"/>
    <rect width="${PAPER_WIDTH_IN_FONT_SIZES}" height="${paperHeight}" fill="${isDarkMode ? '#111' : '#f3f0e8'}"/>
    <g font-family="${fontFamily}" font-size="1" fill="${isDarkMode ? '#eee' : '#333'}">${texts.join('')}</g>
    <polygon points="12,0 ${width},0 ${width},${height} 4,${height}" opacity="${hasShadow ? 0.55 : 0}"/>
  </svg>`;
}

function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

/** Moves each pixel up or down along a wave whose phase changes down the paper. */
function bendRows(pixels: Buffer, width: number, height: number, amplitude: number): Buffer {
  const bentPixels = Buffer.from(pixels);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const sourceY = y + Math.round(amplitude * Math.sin((3 * x + 2 * y) / width));
      if (sourceY < 0 || sourceY >= height) continue;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        bentPixels[(y * width + x) * CHANNEL_COUNT + channel] =
          pixels[(sourceY * width + x) * CHANNEL_COUNT + channel] ?? 0;
      }
    }
  }
  return bentPixels;
}
