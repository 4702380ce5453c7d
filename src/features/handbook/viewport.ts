import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

interface Viewport {
  scrollY: number;
  height: number;
}

/** A store, so that scrolling renders only the views that enter or leave the viewport. */
export type ViewportStore = StoreApi<Viewport>;

export function createViewportStore(): ViewportStore {
  return createStore<Viewport>(() => ({ scrollY: 0, height: 0 }));
}

interface Visibility {
  isVisible: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the view that receives onLayout. Its parent must start at the top of the scroll content. */
export function useVisibility(viewportStore: ViewportStore): Visibility {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const isVisible = useStore(
    viewportStore,
    ({ scrollY, height }) =>
      layout !== null && layout.y < scrollY + height && layout.y + layout.height > scrollY,
  );

  return { isVisible, onLayout: (event) => setLayout(event.nativeEvent.layout) };
}
