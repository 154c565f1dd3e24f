import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { runScript } from './runScript';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Stillgood/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const PAPER_COLOR = '#FAF6F0';
const LAUNCH_LOGO_SIZE = 120;

/** A square image with the mark at its centre. Sizes are in points, multiplied by `scale`. */
interface Icon {
  outputPath: string;
  svg: string;
  canvasSize: number;
  markSize: number;
  scale?: number;
  background?: string;
}

interface Marks {
  light: string;
  dark: string;
  white: string;
}

async function readMarks(): Promise<Marks> {
  const light = await readFile('assets/brand/mark.svg', 'utf8');
  return {
    light,
    dark: light.replaceAll('#B34D22', '#F08F5F').replaceAll('#5B8A48', '#A5CB97'),
    white: light.replace(/#[0-9A-F]{6}/g, '#FFFFFF'),
  };
}

function listAndroidIcons({ light, dark, white }: Marks): Icon[] {
  return Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const createIcon = (file: string, svg: string, canvasSize: number, markSize: number) => ({
      outputPath: `${ANDROID_RESOURCES}/${file}.png`,
      svg,
      canvasSize,
      markSize,
      scale,
    });
    // Android masks a launcher icon to a circle of 66 dp, and a launch logo to one of 192 dp.
    return [
      createIcon(`mipmap-${density}/ic_launcher_foreground`, light, 108, 56),
      createIcon(`drawable-${density}/ic_notification`, white, 24, 24),
      createIcon(`drawable-${density}/launch_logo`, light, 288, LAUNCH_LOGO_SIZE),
      createIcon(`drawable-night-${density}/launch_logo`, dark, 288, LAUNCH_LOGO_SIZE),
    ];
  });
}

function listIosIcons(marks: Marks): Icon[] {
  return (['light', 'dark'] as const).flatMap(theme => [
    {
      outputPath: `${IOS_ASSETS}/AppIcon.appiconset/${theme}.png`,
      svg: marks[theme],
      canvasSize: 1024,
      markSize: 760,
      // The App Store rejects a light icon with alpha; iOS supplies the dark icon's background.
      background: theme === 'light' ? PAPER_COLOR : undefined,
    },
    ...IOS_SCALES.map(scale => ({
      outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/${theme}@${scale}x.png`,
      svg: marks[theme],
      canvasSize: LAUNCH_LOGO_SIZE,
      markSize: LAUNCH_LOGO_SIZE,
      scale,
    })),
  ]);
}

async function writeIcon({ outputPath, svg, canvasSize, markSize, scale = 1, background }: Icon) {
  const margin = ((canvasSize - markSize) / 2) * scale;
  const image = sharp(Buffer.from(svg))
    .resize(markSize * scale)
    .extend({
      top: margin,
      bottom: margin,
      left: margin,
      right: margin,
      background: background ?? 'transparent',
    });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await (background ? image.flatten({ background }) : image).toFile(outputPath);
}

runScript(async () => {
  const marks = await readMarks();
  const icons = [
    ...listAndroidIcons(marks),
    ...listIosIcons(marks),
    { outputPath: 'assets/brand/logo.png', svg: marks.light, canvasSize: 384, markSize: 384 },
  ];
  await Promise.all(icons.map(writeIcon));
});
