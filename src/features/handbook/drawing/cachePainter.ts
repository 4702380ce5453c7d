import { createPicture, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

export type Painter = (canvas: SkCanvas) => void;

const PICTURE_BOUNDS = { x: -1000, y: -1000, width: 2000, height: 2000 };

/** Records paintCanvas on first use and replays it afterwards, so a drag step repeats no work. */
export function cachePainter(paintCanvas: Painter): Painter {
  let picture: SkPicture | undefined;
  return (canvas) => {
    picture ??= createPicture(paintCanvas, PICTURE_BOUNDS);
    canvas.drawPicture(picture);
  };
}
