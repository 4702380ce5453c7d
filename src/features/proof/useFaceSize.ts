import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_HEADER_HEIGHT } from '../../components/TabHeader';
import { clampValue } from '../../shared/math';
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../../shared/theme/layout';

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

export function useIsShortWindow(): boolean {
  return useContentHeight() < SHORT_CONTENT_HEIGHT;
}

/** Returns the largest face that leaves reservedHeight for other content. The rest scrolls. */
export function useFaceSize(reservedHeight: number, sideMargin: number = SCREEN_MARGIN): number {
  const maxSize = useWindowDimensions().width - 2 * sideMargin;
  return Math.floor(clampValue(useContentHeight() - reservedHeight, MIN_FACE_SIZE, maxSize));
}
