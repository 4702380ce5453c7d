import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listEntryTitles, renderAtlas, searchAtlas } from '../flows/atlas';
import { renderChapter, scrollToChapterEnding } from '../flows/handbook';
import { renderApp, restartApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

const queryWelcomeLink = () => screen.queryByRole('link', { name: /^New to this/ });

async function followWelcomeLink() {
  await fireEvent.press(queryWelcomeLink());
}

describe('the Handbook card', () => {
  test('opens the eight chapters of the contents for a new reader', async () => {
    await renderAtlas();

    await pressButton(/^The Handbook/);

    expect(screen.getAllByRole('button', { name: /^\d\. / })).toHaveLength(8);
  });

  test('continues at the last chapter opened', async () => {
    await renderChapter('wear');

    expect(screen.getByRole('heading', { name: 'Why stones go dull' })).toBeOnTheScreen();
  });

  test('names the last chapter opened after a restart', async () => {
    const services = await renderApp();
    await followWelcomeLink();
    await pressButton(/^2\. /);

    await restartApp(services);
    await openTab('Atlas');

    expect(
      screen.getByRole('button', { name: /Continue: Reading a stone’s face/ }),
    ).toBeOnTheScreen();
  });

  test('is hidden during a search', async () => {
    await renderAtlas();

    await searchAtlas('burr');

    expect(screen.queryByRole('button', { name: /^The Handbook/ })).not.toBeOnTheScreen();
  });
});

describe('a chapter', () => {
  test('is not marked as read by opening it', async () => {
    await renderChapter('wear');

    await pressButton('Contents');

    expect(screen.getByRole('heading', { name: '0 of 8 chapters read' })).toBeOnTheScreen();
  });

  test('is marked as read when its ending comes into view', async () => {
    await renderChapter('wear');

    await scrollToChapterEnding();
    await pressButton('Contents');

    expect(screen.getByRole('button', { name: /^4\. .*Finished$/ })).toBeOnTheScreen();
  });

  test('defines a term', async () => {
    await renderChapter('wear');

    await fireEvent.press(screen.getByRole('link', { name: 'killed flour' }));

    expect(screen.getByText('Flour spoilt by grinding with too much pressure.')).toBeOnTheScreen();
  });

  test('lists its sources', async () => {
    await renderChapter('trade');

    expect(screen.getByText(/^Round About a Great Estate\sRichard Jefferies$/)).toBeOnTheScreen();
  });

  test('opens the next chapter', async () => {
    await renderChapter('draft');

    await pressButton(/^4\. /);

    expect(screen.getByRole('heading', { name: 'Why stones go dull' })).toBeOnTheScreen();
  });

  test('offers no next chapter at the end of the book', async () => {
    await renderChapter('trade');

    expect(screen.queryByRole('heading', { name: 'Next chapter' })).not.toBeOnTheScreen();
  });

  test('opens the Atlas entry of a tool', async () => {
    await renderChapter('tools');

    await pressButton(/^Mill bill,/);

    expect(screen.getByRole('heading', { name: 'Mill bill' })).toBeOnTheScreen();
  });

  test.each([
    { chapterId: 'face', button: 'Open the Bench', text: 'Furrows per harp' },
    { chapterId: 'draft', button: 'Open Mark out', text: 'Furrow lengths' },
    { chapterId: 'wear', button: 'Open your stones', text: 'No stones yet' },
    { chapterId: 'tools', button: 'Browse the Atlas', text: 'Dresses' },
    { chapterId: 'proof', button: 'Take a proof', text: 'Record reading' },
    { chapterId: 'dressing', button: 'Open the Log', text: 'No dressings yet' },
    { chapterId: 'trade', button: 'Take the Test', text: 'The Dresser’s Test' },
  ])('"$button" opens the screen that shows $text', async ({ chapterId, button, text }) => {
    await renderChapter(chapterId);

    await pressButton(button);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('the link on the Bench', () => {
  test('opens chapter 1', async () => {
    await renderApp();

    await followWelcomeLink();

    expect(screen.getByRole('heading', { name: 'How two stones grind' })).toBeOnTheScreen();
  });

  test('leaves the Atlas list beneath the chapter', async () => {
    await renderApp();
    await followWelcomeLink();

    await openTab('Atlas');

    // The stack pops to its first screen in the frame after a second press on its tab.
    await waitFor(() => expect(listEntryTitles()).toHaveLength(16));
  });

  test('is gone once a chapter has been opened', async () => {
    const services = await renderApp();
    await followWelcomeLink();

    await restartApp(services);

    expect(queryWelcomeLink()).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp();
    await pressButton('Dismiss the Handbook link');

    await restartApp(services);

    expect(queryWelcomeLink()).not.toBeOnTheScreen();
  });
});
