import type { Illustration } from '../illustration';
import { paintParticles } from '../particles';
import { paintTransformed } from '../shapes';
import { paintBill } from './paintBill';

export const MILL_BILL: Illustration = {
  thumbnailCrop: { x: 8, y: -16, size: 346 },
  paintSubject: (canvas, isDetailed) => {
    // Stone chips beside the lower edge.
    paintParticles(canvas, { x: 34, y: 222, width: 86, height: 30 }, [
      { color: '#CBBFA666', count: 46, maxRadius: 1, shape: 'angular', relief: 'flat' },
      { color: '#BFB297', count: 9, maxRadius: 4, shape: 'angular', relief: 'raised' },
    ]);
    paintTransformed(canvas, { x: 194, y: 168, angleDeg: -22, scale: 1.02 }, () =>
      paintBill(canvas, { x: -12, y: -38 }, isDetailed),
    );
  },
  labels: [
    { text: 'Ground edge', x: 250, y: 36, anchor: 'end', target: { x: 308, y: 92 } },
    { text: 'Second edge', x: 58, y: 112, target: { x: 50, y: 200 } },
    { text: 'Forged taper', x: 166, y: 70, anchor: 'end', target: { x: 236, y: 114 } },
    { text: 'Thick middle, no hole', x: 250, y: 244, target: { x: 196, y: 172 } },
  ],
};
