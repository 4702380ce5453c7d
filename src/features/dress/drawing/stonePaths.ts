import { FillType, Skia, type SkPath } from '@shopify/react-native-skia';

import { createPolygon } from '../../../components/drawing/paints';
import type { DesignParams } from '../designParams';
import type { HarpGeometry } from '../geometry';

/** Returns the annulus between two radii, centered on the origin. */
export function createRingPath(innerRadius: number, outerRadius: number): SkPath {
  return Skia.PathBuilder.Make()
    .setFillType(FillType.EvenOdd)
    .addCircle(0, 0, outerRadius)
    .addCircle(0, 0, innerRadius)
    .detach();
}

/** Returns the wedge of harp 0. It extends past the rim, so the caller clips it to the face. */
export function createHarpPath(params: DesignParams, geometry: HarpGeometry): SkPath {
  const { draftIn, diameterIn } = params;
  const { apexXIn, harpAngleRad } = geometry;
  return createPolygon([
    { x: apexXIn, y: draftIn },
    { x: apexXIn + diameterIn, y: draftIn },
    {
      x: apexXIn + diameterIn * Math.cos(harpAngleRad),
      y: draftIn + diameterIn * Math.sin(harpAngleRad),
    },
  ]);
}

/** Returns the area of the furrow at offsetIn in harp 0. The caller clips it to the face. */
export function createFurrowPath(
  params: DesignParams,
  geometry: HarpGeometry,
  offsetIn: number,
): SkPath {
  const backEdgeYIn = offsetIn + params.furrowWidthIn;
  const calculateWedgeXIn = (yIn: number): number =>
    geometry.apexXIn + (yIn - params.draftIn) / Math.tan(geometry.harpAngleRad);

  return createPolygon([
    { x: calculateWedgeXIn(offsetIn), y: offsetIn },
    { x: params.diameterIn, y: offsetIn },
    { x: params.diameterIn, y: backEdgeYIn },
    { x: calculateWedgeXIn(backEdgeYIn), y: backEdgeYIn },
  ]);
}
