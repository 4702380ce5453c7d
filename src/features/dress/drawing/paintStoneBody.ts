import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradient,
  createNoisePaint,
  createRadialGradient,
} from '../../../components/drawing/paints';
import type { DesignParams } from '../designParams';
import { IRON_COLOR, STONE_MATERIALS } from './stoneMaterials';
import { createRingPath } from './stonePaths';
import { calculateScale, FACE_FRACTION, paintInStoneSpace } from './stoneSpace';

const ORIGIN = { x: 0, y: 0 };

export type StoneBodyParams = Pick<
  DesignParams,
  'stoneType' | 'diameterIn' | 'eyeIn' | 'rotationDirection'
>;

/** Like paintInStoneSpace, clipped to the ring between the eye and the rim. */
export function paintOnFace(
  canvas: SkCanvas,
  params: StoneBodyParams,
  size: number,
  paintContent: (inchesPerPoint: number) => void,
): void {
  paintInStoneSpace(canvas, params, size, (inchesPerPoint) => {
    canvas.clipPath(
      createRingPath(params.eyeIn / 2, params.diameterIn / 2),
      ClipOp.Intersect,
      true,
    );
    paintContent(inchesPerPoint);
  });
}

function paintIronBand(canvas: SkCanvas, radiusIn: number): void {
  const shading = createLinearGradient(
    { x: -radiusIn, y: -radiusIn },
    { x: radiusIn, y: radiusIn },
    [
      [0.1, '#6C7378'],
      [0.5, IRON_COLOR],
      [0.9, '#363B3F'],
    ],
  );
  canvas.drawPath(
    createRingPath(radiusIn * 0.997, radiusIn / FACE_FRACTION),
    createFillPaint(shading),
  );
}

function paintTextureAndLight(canvas: SkCanvas, params: StoneBodyParams): void {
  const radiusIn = params.diameterIn / 2;
  const eyeFraction = params.eyeIn / params.diameterIn;
  const face = createRingPath(params.eyeIn / 2, radiusIn);
  const hollowShadow = createRadialGradient(ORIGIN, radiusIn, [
    [eyeFraction, 'rgba(20, 14, 6, 0.46)'],
    [eyeFraction + (1 - eyeFraction) * 0.1, 'rgba(20, 14, 6, 0.2)'],
    [eyeFraction + (1 - eyeFraction) * 0.36, 'rgba(20, 14, 6, 0)'],
    [0.96, 'rgba(20, 14, 6, 0)'],
    [1, 'rgba(20, 14, 6, 0.22)'],
  ]);
  const light = createLinearGradient({ x: -radiusIn, y: -radiusIn }, { x: radiusIn, y: radiusIn }, [
    [0.12, 'rgba(255, 250, 238, 0.24)'],
    [0.48, 'rgba(255, 250, 238, 0)'],
    [0.5, 'rgba(12, 10, 6, 0)'],
    [0.88, 'rgba(12, 10, 6, 0.28)'],
  ]);

  canvas.drawPath(
    face,
    createNoisePaint(STONE_MATERIALS[params.stoneType].noiseFrequencyPerIn, 0.45),
  );
  canvas.drawPath(face, createFillPaint(hollowShadow));
  canvas.drawPath(face, createFillPaint(light));
}

/**
 * Paints a lit, textured stone in a square of size.
 * paintPattern draws the dress in geometry coordinates, beneath the texture and the light.
 */
export function paintStoneBody(
  canvas: SkCanvas,
  params: StoneBodyParams,
  size: number,
  paintPattern?: (inchesPerPoint: number) => void,
): void {
  paintOnFace(canvas, params, size, (inchesPerPoint) => {
    canvas.drawPaint(createFillPaint(STONE_MATERIALS[params.stoneType].alternateHarpColor));
    paintPattern?.(inchesPerPoint);
  });

  // The light comes from the top left for both rotation directions, so it is not mirrored.
  const scale = calculateScale(params.diameterIn, size);
  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(scale, scale);
  paintTextureAndLight(canvas, params);
  paintIronBand(canvas, params.diameterIn / 2);
  canvas.restore();
}
