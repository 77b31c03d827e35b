import { QueryClient } from '@tanstack/react-query';

// A failure is shown at once with a retry button. No write waits to be replayed after reconnecting.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});
