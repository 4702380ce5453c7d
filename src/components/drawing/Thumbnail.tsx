import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { Image, PixelRatio } from 'react-native';

const MAX_CACHED_IMAGES = 200;
const imageUris = new Map<string, string>();

interface ThumbnailProps {
  /** Equal keys must describe equal pictures. */
  cacheKey: string;
  size: number;
  /** Draws in a square of size layout points. */
  paintCanvas: (canvas: SkCanvas) => void;
}

function renderImageUri({ size, paintCanvas }: ThumbnailProps): string {
  const sizePx = PixelRatio.getPixelSizeForLayoutSize(size);
  const surface = Skia.Surface.Make(sizePx, sizePx);
  if (surface === null) throw new Error(`Cannot allocate a ${sizePx} × ${sizePx} px surface`);

  const canvas = surface.getCanvas();
  canvas.scale(sizePx / size, sizePx / size);
  paintCanvas(canvas);
  const image = surface.makeImageSnapshot();
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  surface.dispose();
  return uri;
}

function getImageUri(props: ThumbnailProps): string {
  const key = `${props.cacheKey}@${props.size}`;
  const cachedUri = imageUris.get(key);
  if (cachedUri !== undefined) return cachedUri;

  if (imageUris.size >= MAX_CACHED_IMAGES) imageUris.clear();
  const uri = renderImageUri(props);
  imageUris.set(key, uri);
  return uri;
}

/** A decorative drawing, rasterized once. Lists use it because each Canvas is a native surface. */
export function Thumbnail(props: ThumbnailProps): ReactNode {
  const { size } = props;
  return (
    <Image
      aria-hidden
      source={{ uri: getImageUri(props) }}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
