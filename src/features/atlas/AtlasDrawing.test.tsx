import { render, screen } from '@testing-library/react-native';

import { AtlasDrawing } from './AtlasDrawing';

test('labels the parts by default', async () => {
  await render(<AtlasDrawing entryId="thrift" width={360} />);

  expect(screen.getByText('Leather wedge')).toBeOnTheScreen();
});

test('omits the labels if hasLabels is false', async () => {
  await render(<AtlasDrawing entryId="thrift" width={360} hasLabels={false} />);

  expect(screen.queryByText('Leather wedge')).not.toBeOnTheScreen();
});

test('description replaces the text alternative', async () => {
  await render(<AtlasDrawing entryId="thrift" width={360} description="A wooden tool" />);

  expect(screen.getByRole('img')).toHaveAccessibleName('A wooden tool');
});
