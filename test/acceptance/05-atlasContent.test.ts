import { screen } from '@testing-library/react-native';

import { listEntryTitles, renderAtlas, searchAtlas } from '../flows/atlas';

test('the Atlas lists exactly 16 entries', async () => {
  await renderAtlas();

  expect(listEntryTitles()).toHaveLength(16);
});

test('the entries are split across three groups', async () => {
  await renderAtlas();

  expect(screen.getAllByRole('heading', { name: /^(Dresses|Grits|Tools)$/ })).toHaveLength(3);
});

test('searching "thrift" shows the tool entry', async () => {
  await renderAtlas();

  await searchAtlas('thrift');

  expect(listEntryTitles()).toEqual(['Thrift']);
});
