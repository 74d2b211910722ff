import { QueryClient } from '@tanstack/react-query';

/** The HTTP module retries, `useRetryOnReconnect` follows the connection, and a reply is dropped once no screen shows it. */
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
