import { radarSettings } from '../utils/radar/settings';

export const useHasRadar = (): boolean => radarSettings() !== undefined;
