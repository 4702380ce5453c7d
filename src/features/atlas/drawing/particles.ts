import { Skia, type SkCanvas, type SkPath, type SkRect } from '@shopify/react-native-skia';

import { createFillPaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import { createRandomGenerator, type RandomGenerator } from './random';
import { paintTransformed } from './shapes';

/** jitter is the largest deviation of a vertex, as a fraction of the radius. */
const SHAPES = {
  angular: { vertexCount: 5, jitter: 0.45 },
  ragged: { vertexCount: 11, jitter: 0.42 },
  grain: { vertexCount: 7, jitter: 0.2 },
  round: { vertexCount: 16, jitter: 0.05 },
};

/** Irregular grains, chips or pores of one color. */
export interface ParticleLayer {
  color: string;
  count: number;
  maxRadius: number;
  shape: keyof typeof SHAPES;
  relief: 'raised' | 'sunken' | 'flat';
}

function createParticles(layer: ParticleLayer, bounds: SkRect, getRandom: RandomGenerator): SkPath {
  const { x: left, y: top, width, height } = bounds;
  const { vertexCount, jitter } = SHAPES[layer.shape];
  const builder = Skia.PathBuilder.Make();
  for (let index = 0; index < layer.count; index += 1) {
    const x = left + getRandom(0, width);
    const y = top + getRandom(0, height);
    const radius = layer.maxRadius * getRandom(0.4, 1);
    const aspectRatio = getRandom(0.65, 1.1);
    const startRad = getRandom(0, Math.PI);
    const vertices = createIndexes(vertexCount).map((vertexIndex) => {
      const angleRad = startRad + (2 * Math.PI * vertexIndex) / vertexCount;
      const distance = radius * getRandom(1 - jitter, 1 + jitter);
      return {
        x: x + distance * Math.cos(angleRad),
        y: y + aspectRatio * distance * Math.sin(angleRad),
      };
    });
    builder.addPoly(vertices, true);
  }
  return builder.detach();
}

/** Scatters layers over bounds, first layer lowest, lit from the top left. */
export function paintParticles(
  canvas: SkCanvas,
  bounds: SkRect,
  layers: readonly ParticleLayer[],
): void {
  const getRandom = createRandomGenerator(Math.round(bounds.width) + layers.length);
  for (const layer of layers) {
    const particles = createParticles(layer, bounds, getRandom);
    const paintAtOffset = (offset: number, color: string): void =>
      paintTransformed(canvas, { x: offset, y: offset }, () =>
        canvas.drawPath(particles, createFillPaint(color)),
      );

    if (layer.relief !== 'flat') {
      const shadowOffset = (layer.relief === 'raised' ? 1 : -1) * (0.3 + layer.maxRadius * 0.08);
      paintAtOffset(shadowOffset, '#0000006B');
      paintAtOffset(-shadowOffset * 0.8, '#FFFFFF66');
    }
    paintAtOffset(0, layer.color);
  }
}
