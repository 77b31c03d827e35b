import type { paths, Schemas } from '@jianlin/api-schema';
import createClient, { type Client } from 'openapi-fetch';

import type { Integrations } from '@/integrations';
import { useConnectivityStore } from '@/store/connectivity.store';
import { recordPolicyRefusal } from '@/store/policy-refusal.store';
import { useSessionStore } from '@/store/session.store';

import { ApiError } from './api-error';

export type ApiClient = Client<paths>;

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates the typed client. Every failure, an error status included, rejects with an `ApiError`. */
export function createApiClient(integrations: Integrations, onSessionInvalid: () => void): ApiClient {
  return createClient<paths>({
    baseUrl: `${integrations.apiUrl}/api/v1`,
    async fetch(request) {
      const { token } = useSessionStore.getState();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);

      const response = await sendRequest(integrations, request);

      // A late 401 for a previous session's token must not end the current session.
      if (response.status === 401 && token && token === useSessionStore.getState().token) onSessionInvalid();
      if (response.ok) return response;

      const error = new ApiError(response.status, (await response.json()) as Schemas['Error']);
      if (error.code === 'policy_acceptance_required') recordPolicyRefusal();
      throw error;
    },
  });
}

/** Resolves to the body of a client call. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}

/** Sends `request`, reads the whole response within the timeout, and records whether the API answered. */
export async function sendRequest(integrations: Integrations, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await integrations.fetch(request, { signal: controller.signal });
    const body = await response.text();
    // The API answers with JSON or with an empty success. Anything else is a proxy or a Wi-Fi sign-in page.
    if (body ? !response.headers.get('Content-Type')?.includes('json') : !response.ok) {
      throw new Error(`response with status ${response.status} is not JSON`);
    }
    useConnectivityStore.setState({ isOffline: false });
    return new Response(body || undefined, { status: response.status });
  } catch (error) {
    if (request.signal.aborted) throw error;
    if (controller.signal.aborted) {
      throw new ApiError(0, { code: 'timeout', message: `no response within ${REQUEST_TIMEOUT_MS} ms` });
    }
    useConnectivityStore.setState({ isOffline: true });
    throw new ApiError(0, { code: 'offline', message: `API unreachable: ${String(error)}` });
  } finally {
    clearTimeout(timer);
  }
}
