import type { paths, Schemas } from '@jianlin/api-schema';
import createClient from 'openapi-fetch';

import { ApiError } from './api-error';
import { endSession, getSessionToken } from './session';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns a `fetch` that sends the session token and ends the session when the server refuses it. */
export function createFetch(timeoutMs: number): (request: Request) => Promise<Response> {
  return async (request) => {
    const token = getSessionToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const response = await fetch(request, { signal: AbortSignal.timeout(timeoutMs) }).catch(
      (cause: Error) => {
        throw new ApiError({
          code: cause.name === 'TimeoutError' ? 'timeout' : 'unreachable',
          message: cause.message,
        });
      },
    );
    if (response.status === 401 && token && token === getSessionToken()) endSession();
    return response;
  };
}

export const api = createClient<paths>({ baseUrl: '/api/v1', fetch: createFetch(REQUEST_TIMEOUT_MS) });

/** Returns the body of a successful response, or throws an ApiError. */
export async function readData<Data>(
  request: Promise<{ data?: Data; error?: Schemas['Error']; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (response.ok) return data as Data;
  // A reverse proxy's error page has no code.
  throw new ApiError(
    error?.code ? error : { code: 'unreachable', message: `received status ${response.status}` },
  );
}

/** The request options that send `file` as the multipart part "file". */
export function buildFileBody(file: File): { body: { file: string }; bodySerializer: () => FormData } {
  const form = new FormData();
  form.append('file', file);
  return { body: { file: file.name }, bodySerializer: () => form };
}
