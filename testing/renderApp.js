import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useGarage } from '../src/hooks/saved/useGarage';
import { usePreferences } from '../src/hooks/saved/usePreferences';
import { useStorageNotice } from '../src/hooks/saved/useStorageNotice';
import { useTrip } from '../src/hooks/trip/useTrip';
import { App } from '../src/views/App';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Starts the phone app as after a restart: only what is in storage is left. */
export async function renderApp() {
  if (screen.isDetached === undefined) screen.unmount();
  for (const store of [useGarage, usePreferences, useStorageNotice, useTrip]) {
    store.setState(store.getInitialState(), true);
  }
  render(<App />);
  // The tables load a frame after the first screen.
  await act(() => new Promise(resolve => setTimeout(resolve, 50)));
}
