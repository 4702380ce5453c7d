import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_HEADER_HEIGHT } from '../../components/TabHeader';
import { clampValue } from '../../shared/math';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT, useIsLargeText } from '../../shared/theme/layout';

/** The smallest face on which eight markers and the vial do not overlap. */
const MIN_FACE_SIZE = 224;
const FOOTER_HEIGHT = 68;
const SHORT_CONTENT_HEIGHT = 540;

/** Returns the height between the header and the pinned button. */
function useContentHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom - TAB_HEADER_HEIGHT - TAB_BAR_HEIGHT - FOOTER_HEIGHT;
}

/** Returns true in a short window, except at large text sizes, where the screen scrolls anyway. */
export function useIsCompactLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useContentHeight() < SHORT_CONTENT_HEIGHT && !isLargeText;
}

/** Returns the largest face that leaves reservedHeight for other content. The rest scrolls. */
export function useFaceSize(reservedHeight: number, sideMargin: number = SCREEN_MARGIN): number {
  const maxSize = useWindowDimensions().width - 2 * sideMargin;
  return Math.floor(clampValue(useContentHeight() - reservedHeight, MIN_FACE_SIZE, maxSize));
}
