import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

/** Every illustration is painted in this box, which is then scaled to the available width. */
export const DESIGN_BOX = { width: 360, height: 300 } as const;

/** The name of a part, with a leader line from (x, y) to target. All are in DESIGN_BOX units. */
export interface PartLabel {
  text: string;
  x: number;
  y: number;
  /** The side of the text that is at x. The text is centered on x if anchor is omitted. */
  anchor?: 'start' | 'end';
  target: SkPoint;
}

export interface Illustration {
  /** isDetailed is false for a thumbnail, which omits fine texture. */
  paintSubject: (canvas: SkCanvas, isDetailed: boolean) => void;
  labels: PartLabel[];
  /** The square of DESIGN_BOX that the thumbnail shows. */
  thumbnailCrop: { x: number; y: number; size: number };
}
