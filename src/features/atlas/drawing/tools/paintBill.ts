import type { SkCanvas, SkPath, SkPoint } from '@shopify/react-native-skia';

import {
  createNoisePaint,
  createPolygon,
  createPolyline,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { paintParticles, type ParticleLayer } from '../particles';
import { fillAcross, fillDown, paintShadow } from '../shading';
import { paintClipped } from '../shapes';
import { paintStreaks } from './wood';

const LEFT_EDGE = { x: -146, y: 0 };
const LEFT_BEVEL = { x: -126, y: -5 };
const LEFT_SHOULDER = { x: -16, y: -16 };
const RIGHT_SHOULDER = { x: 16, y: -16 };
const RIGHT_BEVEL = { x: 126, y: -5 };
const RIGHT_EDGE = { x: 146, y: 0 };
const UPPER_PROFILE = [
  LEFT_EDGE,
  LEFT_BEVEL,
  LEFT_SHOULDER,
  RIGHT_SHOULDER,
  RIGHT_BEVEL,
  RIGHT_EDGE,
];

/** Straw and blue next to the bevels are the colors that tempering leaves. */
const FACETS = [
  { start: LEFT_EDGE, end: LEFT_BEVEL, isGround: true, colors: ['#FFFFFF', '#E4EAEE', '#AEB8C0'] },
  {
    start: LEFT_BEVEL,
    end: LEFT_SHOULDER,
    isGround: false,
    colors: ['#B5A584', '#747F93', '#77818A', '#98A2AA', '#D3DAE0', '#A3ADB4'],
  },
  { start: LEFT_SHOULDER, end: RIGHT_SHOULDER, isGround: false, colors: ['#A3ADB4', '#77818A'] },
  {
    start: RIGHT_SHOULDER,
    end: RIGHT_BEVEL,
    isGround: false,
    colors: ['#4C545C', '#5D666E', '#858F98', '#5D666E', '#525B6E', '#8D7F63'],
  },
  {
    start: RIGHT_BEVEL,
    end: RIGHT_EDGE,
    isGround: true,
    colors: ['#8F9AA3', '#D5DCE1', '#FFFFFF'],
  },
];

const FORGE_MARKS: ParticleLayer[] = [
  { color: '#0B0E1114', count: 26, maxRadius: 10, shape: 'round', relief: 'flat' },
  { color: '#FFFFFF0D', count: 20, maxRadius: 8, shape: 'round', relief: 'flat' },
  { color: '#8A4A2240', count: 30, maxRadius: 1.8, shape: 'angular', relief: 'flat' },
  { color: '#30363B', count: 14, maxRadius: 0.9, shape: 'angular', relief: 'sunken' },
];

function paintForgeMarks(canvas: SkCanvas, area: SkPath): void {
  paintClipped(canvas, area, () => paintParticles(canvas, area.getBounds(), FORGE_MARKS));
  canvas.drawPath(area, createNoisePaint(0.07, 0.3));
  paintStreaks(canvas, area, 0.16);
}

/** Paints a bill along x, centered on the origin. depth is the vector along its cutting edges. */
export function paintBill(canvas: SkCanvas, depth: SkPoint, isDetailed: boolean): void {
  const moveToFarSide = ({ x, y }: SkPoint): SkPoint => ({ x: x + depth.x, y: y + depth.y });
  const side = createPolygon([
    ...UPPER_PROFILE,
    ...UPPER_PROFILE.map(({ x, y }) => ({ x: -x, y: -y })),
  ]);

  paintShadow(canvas, side, 12);
  for (const { start, end, isGround, colors } of FACETS) {
    const facet = createPolygon([start, end, moveToFarSide(end), moveToFarSide(start)]);
    fillAcross(canvas, facet, colors);
    if (isGround) paintStreaks(canvas, facet, 0.9);
    else if (isDetailed) paintForgeMarks(canvas, facet);
    fillDown(canvas, facet, ['#00000030', '#FFFFFF00', '#FFFFFF24']);
    canvas.drawPath(facet, createStrokePaint('#C9D1D7', 0.6, 0.35));
  }
  fillAcross(canvas, side, [
    '#8C969E',
    '#4D555C',
    '#495158',
    '#3B4248',
    '#30363B',
    '#31373C',
    '#616A72',
  ]);
  fillDown(canvas, side, ['#FFFFFF14', '#00000000', '#00000055']);
  if (isDetailed) paintForgeMarks(canvas, side);
  canvas.drawPath(side, createStrokePaint('#8C969E', 0.6, 0.4));
  canvas.drawPath(createPolyline(UPPER_PROFILE), createStrokePaint('#EEF2F5', 1, 0.7));
}
