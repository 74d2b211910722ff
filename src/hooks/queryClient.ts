import { QueryClient } from '@tanstack/react-query';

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
