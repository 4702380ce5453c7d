import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Below this safe area height, a question and its options fit only at COMPACT_SIZES. */
const MIN_REGULAR_HEIGHT = 730;

/** Below this safe area height, a pinned footer would hide the last option. */
const MIN_HEIGHT_WITH_FOOTER = 645;

const REGULAR_SIZES = { ringSize: 200, fullMarksRingSize: 250, optionHeight: 56 };
const COMPACT_SIZES = { ringSize: 156, fullMarksRingSize: 156, optionHeight: 48 };

type QuizLayout = typeof REGULAR_SIZES & {
  isCompact: boolean;
  hasQuestionFooter: boolean;
  drawingHeight: number;
  introductionStoneSize: number;
};

export function useQuizLayout(): QuizLayout {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;
  const isCompact = height < MIN_REGULAR_HEIGHT;

  return {
    ...(isCompact ? COMPACT_SIZES : REGULAR_SIZES),
    isCompact,
    hasQuestionFooter: height >= MIN_HEIGHT_WITH_FOOTER,
    drawingHeight: Math.floor(height * (isCompact ? 0.275 : 0.29)),
    introductionStoneSize: Math.floor(height * 0.36),
  };
}
