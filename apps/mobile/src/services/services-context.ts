import { createContext, use } from 'react';

import type { ApiClient } from './api-client';
import type { Session } from './session';

export interface Services {
  api: ApiClient;
  session: Session;
}

export const ServicesContext = createContext<Services | null>(null);

function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useApiClient(): ApiClient {
  return useServices().api;
}

export function useSession(): Session {
  return useServices().session;
}
