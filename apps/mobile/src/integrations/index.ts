import { createContext, use } from 'react';

import type { Integrations } from './types';

export type * from './map-view';
export type * from './photo-library';
export type { Socket, SocketListeners } from './socket';
export type * from './types';

export const IntegrationsContext = createContext<Integrations | null>(null);

export function useIntegrations(): Integrations {
  const integrations = use(IntegrationsContext);
  if (!integrations) {
    throw new Error('useIntegrations requires an IntegrationsContext provider');
  }
  return integrations;
}
