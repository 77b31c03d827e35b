import { listPorts, loadDevPorts } from '../../dev/scripts/environment';

/** Set while writing a test, to run against `npm run dev` instead of a fresh database and a new build. */
export const USES_DEV_SERVERS = process.env.E2E_USE_DEV_SERVERS === '1';

export const PORTS = USES_DEV_SERVERS ? loadDevPorts() : listPorts(8180);
export const API_URL = `http://localhost:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const CONSOLE_URL = `http://localhost:${PORTS.console}/console`;
export const DATABASE_URL = buildDatabaseUrl();

function buildDatabaseUrl(): string {
  if (USES_DEV_SERVERS)
    return process.env.DATABASE_URL ?? 'postgres://localhost:5432/jianlin_dev?sslmode=disable';
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable');
  url.pathname = '/jianlin_e2e';
  return url.href;
}
