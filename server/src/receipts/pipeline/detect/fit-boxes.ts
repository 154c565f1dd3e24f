import { getMean, getSum } from '../statistics.js';
import { getDominantAngle, rotatePoint, type Point, type TextBox } from './text-box.js';

/** The detector marks a shrunken core of each text run; this ratio restores the margin. */
const UNCLIP_RATIO = 1.8;
const MIN_ASPECT_RATIO_FOR_ANGLE = 2.5;
const MIN_ASPECT_RATIO_FOR_CURVATURE = 5;
const MAX_ANGLE_DEVIATION = Math.PI / 6;

/** Fits a box to each region. All boxes read in about the same direction. */
export function fitBoxes(regions: readonly Point[][]): TextBox[] {
  const fits = regions.map(points => ({ points, box: fitBox(points, getPrincipalAngle(points)) }));
  const dominantAngle = getDominantAngle(fits.map(({ box }) => box));
  return fits.map(({ points, box }) => {
    const deviation = Math.atan(Math.tan(box.angle - dominantAngle));
    // The shape of a region of one or two characters says nothing about its direction.
    const hasOwnAngle =
      box.width >= MIN_ASPECT_RATIO_FOR_ANGLE * box.height &&
      Math.abs(deviation) <= MAX_ANGLE_DEVIATION;
    return fitBox(points, dominantAngle + (hasOwnAngle ? deviation : 0));
  });
}

function getCentroid(points: readonly Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

function getPrincipalAngle(points: readonly Point[]): number {
  const centroid = getCentroid(points);
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - centroid.x) * (y - centroid.y);
    varianceDifference += (x - centroid.x) ** 2 - (y - centroid.y) ** 2;
  }
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

function fitBox(points: readonly Point[], angle: number): TextBox {
  const alignedPoints = points.map(point => rotatePoint(point, -angle));
  const left = alignedPoints.reduce((min, { x }) => Math.min(min, x), Infinity);
  const right = alignedPoints.reduce((max, { x }) => Math.max(max, x), -Infinity);
  const middle = (left + right) / 2;
  const coreWidth = right - left + 1;
  const coreHeight = points.length / coreWidth;
  const margin = (UNCLIP_RATIO * points.length) / (2 * (coreWidth + coreHeight));
  const width = coreWidth + 2 * margin;
  const height = coreHeight + 2 * margin;

  // Least-squares fit of y = intercept + curvature × (x - middle)².
  const squares = alignedPoints.map(({ x }) => (x - middle) ** 2);
  const meanSquare = getMean(squares);
  const curvature =
    width < MIN_ASPECT_RATIO_FOR_CURVATURE * height
      ? 0
      : getSum(alignedPoints.map(({ x, y }) => ((x - middle) ** 2 - meanSquare) * y)) /
        getSum(squares.map(square => (square - meanSquare) ** 2));
  const intercept = getCentroid(alignedPoints).y - curvature * meanSquare;

  return {
    center: rotatePoint({ x: middle, y: intercept }, angle),
    angle,
    width,
    height,
    curvature,
  };
}
