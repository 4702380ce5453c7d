import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../userActions';
import { renderAtlas } from './atlas';

/** Opens the chapter with chapterId through the Handbook card. */
export async function renderChapter(chapterId, storedValues = {}) {
  await renderAtlas({
    readingProgress: {
      readChapterIds: [],
      lastOpenedChapterId: chapterId,
      isWelcomeDismissed: true,
    },
    ...storedValues,
  });
  await pressButton(/^The Handbook/);
}

/** Jest performs no layout, so this reports the ending's position and then scrolls past it. */
export async function scrollToChapterEnding() {
  await fireEvent(screen.getByTestId('Chapter ending'), 'layout', {
    nativeEvent: { layout: { y: 3000, height: 600 } },
  });
  await fireEvent.scroll(screen.getByTestId('Chapter scroll view'), {
    nativeEvent: { contentOffset: { y: 3100 } },
  });
}
