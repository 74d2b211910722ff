import { create } from 'zustand';
import type { Bounds } from '../../types/geo';
import type { Viewport } from '../../types/map';

/** What the map showed when it last came to rest. */
export const useMapView = create<{ bounds?: Bounds }>(() => ({}));

export const noteViewport = ({ bounds }: Viewport): void => useMapView.setState({ bounds });
