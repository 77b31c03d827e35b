import { buildPage, CATALOG } from './builders';

interface ApiCall {
  /** Such as `GET /merchants`. */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

/** Returns a JSON body, a `Response`, or undefined for 204. Rejecting makes the API unreachable. */
type ApiHandler = (call: ApiCall) => unknown;

export function buildErrorResponse(status: number, code: string, details?: unknown[]): Response {
  return Response.json({ code, message: code, details }, { status });
}

/** A handler whose response never arrives. */
export function stallRequest(): Promise<never> {
  return new Promise(() => undefined);
}

/** Answers the app's requests in memory. A route without a handler answers 404. */
export class FakeApi {
  readonly calls: ApiCall[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, ApiHandler>();

  constructor() {
    this.on('GET /healthz', { status: 'ok' });
    this.on('GET /catalog', CATALOG);
    this.on('GET /merchants', buildPage([]));
  }

  on(route: string, response: ApiHandler | object | undefined): this {
    this.handlers.set(route, typeof response === 'function' ? (response as ApiHandler) : () => response);
    return this;
  }

  listCalls(route: string): ApiCall[] {
    return this.calls.filter((call) => call.route === route);
  }

  /** Returns the query parameters of the latest call to `route`, and throws if there was no call. */
  getLastQuery(route: string): Record<string, string> {
    const call = this.listCalls(route).at(-1);
    if (!call) throw new Error(`route ${route} has no calls`);
    return Object.fromEntries(call.query);
  }

  fetch = (request: Request, { signal }: { signal: AbortSignal }): Promise<Response> =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('request aborted')));
      this.handleRequest(request).then(resolve, reject);
    });

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const call = {
      route: `${request.method} ${url.pathname.replace('/api/v1', '')}`,
      query: url.searchParams,
      headers: request.headers,
      body: request.headers.get('Content-Type') === 'application/json' ? await request.json() : undefined,
    };
    this.calls.push(call);

    const handler = this.handlers.get(call.route);
    if (!handler) return buildErrorResponse(404, 'not_found');
    const result = await handler(call);
    if (result instanceof Response) return result.clone();
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }
}
