import type { OwnPrice, OwnPriceName } from '../../types/fuel';
import type { Draft } from '../../types/storage';
import type { TripOptions } from '../../types/trip';
import type { GarageVehicle } from '../../types/vehicles';
import { DEFAULT_HOUR_VALUE } from '../../utils/estimate/hourValue';
import { DEFAULT_OPTIONS } from '../../utils/estimate/pricing';
import { forgetMapTiles } from '../../utils/device/forgetMapTiles';
import { restartOtherTabs } from '../../utils/device/otherTabs';
import { removeSentFiles } from '../../utils/device/sendFile';
import { useDeletion } from '../useDeletion';
import { reloadHistory } from '../history/useHistory';
import { queryClient } from '../queryClient';
import { restoreSavedState } from '../saved/restoreSavedState';
import { showVehicle, useGarage } from '../saved/useGarage';
import { applyOwnPrice, usePreferences } from '../saved/usePreferences';
import { useStorageNotice } from '../saved/useStorageNotice';
import { startAfresh } from '../trip/usePlanner';

// A first sync stores a hundred batches, and the list need not be drawn for each.
const REDRAW_MS = 300;

let redraw: ReturnType<typeof setTimeout> | undefined;

function redrawHistorySoon() {
  redraw ??= setTimeout(() => {
    redraw = undefined;
    reloadHistory();
  }, REDRAW_MS);
}

function showOptions(options: TripOptions = DEFAULT_OPTIONS) {
  usePreferences.setState(({ unstoredOptions }) => ({ options: { ...options, ...unstoredOptions } }));
}

/** Shows what another device changed, and touches nothing else, so that the open trip is not planned again. */
export function showReceived(changed: Draft['changed']): void {
  for (const { key, after } of changed) {
    const [kind, name] = key.split('/');
    if (kind === 'vehicle') showVehicle(name, after as GarageVehicle | undefined);
    else if (kind === 'default-vehicle') useGarage.setState({ defaultId: after as string | undefined });
    else if (kind === 'options') showOptions(after as TripOptions | undefined);
    else if (kind === 'hour-value') {
      usePreferences.setState({ hourValue: Number(after ?? DEFAULT_HOUR_VALUE) });
    } else if (kind === 'price') applyOwnPrice(name as OwnPriceName, after as OwnPrice | undefined);
    else redrawHistorySoon();
  }
}

/** Reads everything again. Of a driver who has left, nothing stays on a screen, behind an Undo or in an export. */
export async function showAfresh(hasDriverLeft: boolean): Promise<void> {
  restartOtherTabs();
  usePreferences.setState({ ownPrices: {} });
  if (hasDriverLeft) {
    startAfresh();
    useGarage.setState({ vehicles: [], defaultId: undefined, pickedId: undefined });
    usePreferences.setState(usePreferences.getInitialState(), true);
    useStorageNotice.setState({ notices: {} });
    useDeletion.setState({}, true);
    queryClient.clear();
    forgetMapTiles();
    await removeSentFiles();
  }
  await Promise.all([restoreSavedState(), reloadHistory()]);
}
