import { mapPoint3d, processTransform3d } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { buildDesignParams } from '../../../test/builders/designs';
import { projectPoint } from './drawing/stoneSpace';
import { GrindingView } from './GrindingView';

test('draws a crossing at the same position as the bed stone draws that point', async () => {
  const params = buildDesignParams();
  await render(<GrindingView params={params} size={640} isPlaying={false} />, {
    wrapper: GestureHandlerRootView,
  });
  const [overlay] = screen.container.queryAll(({ props }) => Array.isArray(props.transform));

  const [x, y] = mapPoint3d(processTransform3d(overlay.props.transform), [20, 4, 0]);

  expect({ x, y }).toEqual(projectPoint(params, 640, { x: 20, y: 4 }));
});
