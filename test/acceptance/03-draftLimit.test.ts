import { fireEvent, screen } from '@testing-library/react-native';

import { SMALLEST_DESIGN_PARAMS } from '../builders/designs';
import { renderApp } from '../renderApp';
import { adjustInput, selectOption } from '../userActions';

const EIGHT_INCH_STEP_INDEX = 28;

describe('a draft of 8 in on a 24 in stone with a 10 in eye', () => {
  beforeEach(async () => {
    await renderApp({ currentDesign: { ...SMALLEST_DESIGN_PARAMS, eyeIn: 9 } });
    await selectOption('Stone');
    await adjustInput('Eye', 1);
    await selectOption('Pattern');
    const slider = screen.getByTestId('Draft track', { includeHiddenElements: true });
    await fireEvent(slider, 'valueChange', EIGHT_INCH_STEP_INDEX);
  });

  test('shows the draft error with its limit', () => {
    expect(
      screen.getByRole('alert', { name: /Draft exceeds the grinding band/ }),
    ).toHaveTextContent(/6¾ in or less/);
  });

  test('shows the eye error at the same time', () => {
    expect(screen.getByText('The eye is too big for the stone')).toBeOnTheScreen();
  });

  test('keeps the invalid value in the input', () => {
    expect(screen.getByRole('adjustable', { name: 'Draft' })).toHaveAccessibilityValue({
      text: '8 in',
    });
  });

  test('keeps the last valid drawing', () => {
    expect(screen.getByRole('img', { name: /, 1 in draft/ })).toBeOnTheScreen();
  });

  test('keeps the last valid results', () => {
    expect(screen.getByRole('button', { name: 'Cutting edge: 182 in' })).toBeOnTheScreen();
  });

  test.each(['Save design', 'Save to Log', 'Mark out'])('disables %s', (name) => {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
