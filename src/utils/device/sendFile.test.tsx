import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { mapModules } from '../../../testing/fakeNativeMap';
import { files } from '../../../testing/nativeFiles';
import { press, renderApp } from '../../../testing/renderApp';
import { removeSentFiles, sendFile } from './sendFile';

afterEach(() => {
  jest.restoreAllMocks();
  files.clear();
});

test.each([
  ['ios', '/app/tmp/map.part'],
  ['android', '/app/cache/map.json'],
])('on %s the files that were shared are removed, and no other', async (system, other) => {
  jest.replaceProperty(Platform, 'OS', system);
  files.add(other);
  await sendFile('a.csv', 'text/csv', 'a');
  await sendFile('b.json', 'application/json', '{}');
  expect(files.size).toBe(3);
  await removeSentFiles();
  expect([...files]).toEqual([other]);
});

test('an export is gone after the next start, and at once after "Delete my data", with the map\'s tiles', async () => {
  await sendFile('a.csv', 'text/csv', 'a');
  await renderApp();
  expect(files.size).toBe(0);

  await sendFile('a.csv', 'text/csv', 'a');
  await press('Account');
  await press('Delete my data');
  await press('Delete everything');
  await screen.findByText('Your data has been deleted.');
  expect(files.size).toBe(0);
  expect(mapModules.MLRNOfflineModule.clearAmbientCache).toHaveBeenCalled();
});
