import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Rasterizes paintCanvas in a square of size, and returns a function that reads one pixel. */
export function renderPixels(size, paintCanvas) {
  const surface = Skia.Surface.Make(size, size);
  paintCanvas(surface.getCanvas());
  const imageInfo = {
    width: size,
    height: size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const bytes = surface.makeImageSnapshot().readPixels(0, 0, imageInfo);

  return function readPixel(x, y) {
    const offset = 4 * (Math.floor(y) * size + Math.floor(x));
    const [red, green, blue, alpha] = bytes.slice(offset, offset + 4);
    return { red, green, blue, alpha, brightness: (red + green + blue) / 3 };
  };
}
