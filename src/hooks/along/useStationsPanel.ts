import { useCallback, useState } from 'react';
import type { PanelSnap } from '../../types/map';
import type { PlannedOffer } from '../trip/useOffer';
import { useBackPress } from '../useBackPress';
import { useStations } from './useStations';

/** The panel's turn as a list of stations. `stations` is missing while it shows the total. */
export function useStationsPanel(offer: PlannedOffer | undefined, setSnap: (snap: PanelSnap) => void) {
  const [isOpen, setIsOpen] = useState(false);
  if (!offer && isOpen) setIsOpen(false);
  const stations = useStations(isOpen ? offer : undefined);

  const open = useCallback(() => {
    setIsOpen(true);
    setSnap('half');
  }, [setSnap]);
  function close() {
    setIsOpen(false);
    setSnap('collapsed');
  }
  /** A station is shown on the map, so the panel makes room for it. */
  function select(key?: string) {
    stations?.select(key);
    setSnap(key ? 'collapsed' : 'half');
  }
  const goBack = () => (stations?.selected ? select() : close());
  useBackPress(stations && goBack);
  return { stations, select, goBack, open, close };
}
