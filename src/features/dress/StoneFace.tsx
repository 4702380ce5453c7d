import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { Drawing } from '../../components/drawing/Drawing';
import { useUnitSystem } from '../../shared/useUnitSystem';
import type { DesignParams } from './designParams';
import { describeStoneFace } from './designText';
import { paintStoneFace } from './drawing/paintStoneFace';

interface StoneFaceProps {
  /** Must pass validateDesign. */
  params: DesignParams;
  size: number;
  /** Defaults to a description of params. */
  description?: string;
  /** Draws on top of the stone, in layout points. */
  paintOverlay?: (canvas: SkCanvas, params: DesignParams, size: number) => void;
  children?: ReactNode;
}

export function StoneFace({
  params,
  size,
  description,
  paintOverlay,
  children,
}: StoneFaceProps): ReactNode {
  const unitSystem = useUnitSystem();

  function paintCanvas(canvas: SkCanvas): void {
    paintStoneFace(canvas, params, size);
    paintOverlay?.(canvas, params, size);
  }

  return (
    <Drawing
      description={description ?? describeStoneFace(params, unitSystem)}
      width={size}
      height={size}
      paintCanvas={paintCanvas}
    >
      {children}
    </Drawing>
  );
}
