import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../components/AppText';
import { ReadingText } from './ReadingText';

const figure = <AppText>Figure.</AppText>;
const blocks = ['The [eye].', figure, 'The [eye] again.'];

test('shows paragraphs and elements in order', async () => {
  await render(<ReadingText blocks={blocks} />);

  expect(screen.root).toHaveTextContent('The eye.Figure.The eye again.');
});

test('links a term once, although an element separates its uses', async () => {
  await render(<ReadingText blocks={blocks} />);

  expect(screen.getAllByRole('link', { name: 'eye' })).toHaveLength(1);
});

test('does not link a term that is missing from the glossary', async () => {
  await render(<ReadingText blocks={['A [sprocket].']} />);

  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});
