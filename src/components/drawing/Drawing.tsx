import { Canvas, createPicture, Picture, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DrawingProps {
  /** The text alternative for screen readers. */
  description: string;
  width: number;
  height: number;
  /** Draws in layout points. The picture is recorded again when this function changes. */
  paintCanvas: (canvas: SkCanvas) => void;
  /** Absolutely positioned overlays, such as DrawingLabel. */
  children?: ReactNode;
}

export function Drawing({
  description,
  width,
  height,
  paintCanvas,
  children,
}: DrawingProps): ReactNode {
  const picture = createPicture(paintCanvas, { width, height });

  return (
    <View accessible role="img" aria-label={description} style={{ width, height }}>
      <Canvas colorSpace="srgb" style={{ width, height, pointerEvents: 'none' }}>
        <Picture picture={picture} />
      </Canvas>
      {children}
    </View>
  );
}
