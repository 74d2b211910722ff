import { LocationManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { press, renderApp } from '../../testing/renderApp';
import { storage } from '../utils/storage/records';
import version1 from '../utils/storage/samples/version1.json';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const drawnRoutes = () => screen.UNSAFE_getByType('GeoJSONSource').props;

async function addOwnCar(name) {
  await press('Catalogue', 'tab');
  await press('My car isn’t listed');
  type('Nickname', name);
  type(/In the city/, '6,5');
  type(/On the open road/, '5');
  await press('Save');
}

beforeEach(() => storage.clear());
afterEach(() => jest.restoreAllMocks());

test('an example trip is priced, drawn, chosen on the map and shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp();
  await press(/Kadıköy → Bursa/);
  expect(await screen.findByText('via Osmangazi')).toBeOnTheScreen();

  const { data, onPress } = drawnRoutes();
  expect(data.features).toHaveLength(3);
  act(() => onPress({ nativeEvent: { features: [data.features[1]] } }));
  expect(screen.getByText('via Eskihisar ferry')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Share as text', { includeHiddenElements: true }));
  await act(async () => {});
  expect(share.mock.calls[0][0].message).toMatch(
    /^Kadıköy → Bursa: [\d,]+\s₺[^]*Eskihisar → Topçular[^]*estimate\.$/,
  );
});

test('changing an option reprices and does not redraw the routes', async () => {
  await renderApp();
  await press(/Beşiktaş → Bodrum/);
  const total = () => screen.getByRole('heading', { name: /₺/ }).props.children.at(-1);
  const [{ data }, before] = [drawnRoutes(), total()];
  await press('Options');
  await press(/Air conditioning/, 'switch');
  await press('Done');
  await screen.findByRole('button', { name: 'Options, 1 changed' });
  expect(total()).not.toBe(before);
  expect(drawnRoutes().data).toBe(data);
});

test('the first vehicle is the default, deleting the default promotes the next, and both outlast a restart', async () => {
  await renderApp();
  await press(/^Vehicle/);
  for (const name of ['First', 'Second', 'Third']) await addOwnCar(name);
  await screen.findByRole('button', { name: 'Make default: Third' });
  expect(screen.queryByRole('button', { name: 'Make default: First' })).toBeNull();

  await press('Make default: Second');
  await press('Delete: Second');
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Delete' }).find(button => !button.props.accessibilityLabel),
  );
  await renderApp();
  expect(screen.getByRole('button', { name: 'Vehicle: Third' })).toBeOnTheScreen();
});

test('a failed save is shown, and what was typed stays', async () => {
  await renderApp();
  await press(/^Vehicle/);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  await addOwnCar('Mine');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('6,5')).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Edit: Mine' })).toBeOnTheScreen();
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test('an unreadable record is reported while the rest open', async () => {
  await storage.setMany({ ...version1, options: '{' });
  await renderApp();
  expect(screen.getByText(/could not be read: 1/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vehicle: Togg' })).toBeOnTheScreen();
});

test('current location waits for a fresh fix, and a refusal leaves typing', async () => {
  await renderApp();
  await press(/^From/);
  LocationManager.requestPermissions.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await press('Current location');
  expect(await screen.findByText(/Type a place instead/)).toBeOnTheScreen();

  await press('Current location');
  const [[listener]] = LocationManager.addListener.mock.calls;
  await act(async () => {
    listener({ timestamp: Date.now() / 1000 - 3600, coords: { latitude: 39.92, longitude: 32.85 } });
    listener({ timestamp: Date.now() / 1000, coords: { latitude: 37.04, longitude: 27.43 } });
  });
  expect(await screen.findByText(/Bodrum, Muğla/)).toBeOnTheScreen();
});
