import { QueryClient } from '@tanstack/react-query';
import { radarSettings } from '../utils/radar/settings';

export const hasRadar = (): boolean => radarSettings() !== undefined;

/** The client retries and reports being offline itself, and a reply is dropped once no screen shows it. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    },
  },
});
