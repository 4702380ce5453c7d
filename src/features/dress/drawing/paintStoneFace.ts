import { ClipOp, createPicture, Skia, type SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradient,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DESIGN_RANGES, type DesignParams } from '../designParams';
import { buildHarpGeometry, calculateZoneRadii, type HarpGeometry } from '../geometry';
import { paintStoneBody } from './paintStoneBody';
import { STONE_MATERIALS } from './stoneMaterials';
import { createHarpPath, createRingPath } from './stonePaths';
import { paintEachHarp } from './stoneSpace';

/** Below this size, cracking is omitted and the furrows are drawn at full strength. */
const MIN_DETAILED_SIZE = 100;
const CRACKING_SPACING_POINTS = 2.2;

export function getHarpColor(params: DesignParams, harpIndex: number): string {
  const material = STONE_MATERIALS[params.stoneType];
  if (harpIndex % 2 === 1) return material.alternateHarpColor;
  return harpIndex === params.harps - 1 ? material.thirdHarpColor : material.harpColor;
}

function paintCracking(canvas: SkCanvas, params: DesignParams, inchesPerPoint: number): void {
  const { skirtStartIn, rimRadiusIn } = calculateZoneRadii(params);
  const lines = Skia.PathBuilder.Make();
  for (
    let yIn = params.draftIn;
    yIn < rimRadiusIn;
    yIn += CRACKING_SPACING_POINTS * inchesPerPoint
  ) {
    lines.moveTo(0, yIn).lineTo(rimRadiusIn, yIn);
  }
  const { furrowColor } = STONE_MATERIALS[params.stoneType];

  canvas.save();
  canvas.clipPath(createRingPath(skirtStartIn, rimRadiusIn), ClipOp.Intersect, true);
  canvas.drawPath(lines.detach(), createStrokePaint(furrowColor, 0.5 * inchesPerPoint, 0.26));
  canvas.restore();
}

function paintFurrows(
  canvas: SkCanvas,
  params: DesignParams,
  geometry: HarpGeometry,
  { inchesPerPoint, isDetailed }: { inchesPerPoint: number; isDetailed: boolean },
): void {
  const { furrowWidthIn, diameterIn } = params;
  const { furrowColor } = STONE_MATERIALS[params.stoneType];
  const slope = createLinearGradient({ x: 0, y: 0 }, { x: 0, y: furrowWidthIn }, [
    [0, `${furrowColor}${isDetailed ? '40' : '80'}`],
    [1, furrowColor],
  ]);
  const depthOpacity = 0.55 + (0.45 * params.skirtDepthIn) / DESIGN_RANGES.skirtDepthIn.max;
  const slopePaint = createFillPaint(slope, isDetailed ? depthOpacity : 1);
  const lipPaint = createFillPaint('#FFFFFF', isDetailed ? 0.42 : 0.2);

  for (const furrow of geometry.furrows) {
    canvas.save();
    canvas.translate(geometry.apexXIn, furrow.offsetIn);
    canvas.drawRect({ x: 0, y: 0, width: diameterIn, height: furrowWidthIn }, slopePaint);
    canvas.drawRect(
      { x: 0, y: furrowWidthIn, width: diameterIn, height: 0.7 * inchesPerPoint },
      lipPaint,
    );
    canvas.restore();
  }
}

/** Paints the face-up stone of a valid design in a square of size. */
export function paintStoneFace(canvas: SkCanvas, params: DesignParams, size: number): void {
  const geometry = buildHarpGeometry(params);
  const harpPath = createHarpPath(params, geometry);

  paintStoneBody(canvas, params, size, (inchesPerPoint) => {
    // Every harp has the same cuts, so they are recorded once and replayed.
    const harpCuts = createPicture((harpCanvas) => {
      harpCanvas.clipPath(harpPath, ClipOp.Intersect, true);
      const isDetailed = size >= MIN_DETAILED_SIZE;
      if (isDetailed) paintCracking(harpCanvas, params, inchesPerPoint);
      paintFurrows(harpCanvas, params, geometry, { inchesPerPoint, isDetailed });
    }, harpPath.getBounds());

    const harpPaint = Skia.Paint();
    paintEachHarp(canvas, params.harps, (harpIndex) => {
      harpPaint.setColor(Skia.Color(getHarpColor(params, harpIndex)));
      canvas.drawPath(harpPath, harpPaint);
      canvas.drawPicture(harpCuts);
    });
  });
}
