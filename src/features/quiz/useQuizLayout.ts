import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Below this safe area height, a question and its options fit only at the compact sizes. */
const MIN_REGULAR_HEIGHT = 720;

interface QuizLayout {
  drawingHeight: number;
  ringSize: number;
  optionHeight: number;
  promptVariant: 'title' | 'headline';
}

export function useQuizLayout(): QuizLayout {
  const insets = useSafeAreaInsets();
  const height = useWindowDimensions().height - insets.top - insets.bottom;

  if (height < MIN_REGULAR_HEIGHT) {
    const drawingHeight = Math.round(height * 0.24);
    return { drawingHeight, ringSize: 164, optionHeight: 48, promptVariant: 'headline' };
  }
  const drawingHeight = Math.round(height * 0.3);
  return { drawingHeight, ringSize: 200, optionHeight: 56, promptVariant: 'title' };
}
