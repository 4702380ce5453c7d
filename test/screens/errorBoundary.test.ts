import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('an error during rendering', () => {
  beforeEach(async () => {
    const recorder = jest.spyOn(Skia, 'PictureRecorder').mockImplementation(() => {
      throw new Error('Simulated Skia failure');
    });
    await renderApp();
    recorder.mockRestore();
    // React logs the error that the boundary caught.
    console.error.mockClear();
  });

  test('shows the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('is cleared by returning to the Bench', async () => {
    await pressButton('Back to the Bench');

    expect(screen.getByRole('adjustable', { name: 'Harps' })).toBeOnTheScreen();
  });
});
