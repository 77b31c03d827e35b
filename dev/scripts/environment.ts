import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

interface Ports {
  api: number;
  metro: number;
  preview: number;
  console: number;
}

export function listPorts(basePort: number): Ports {
  return { api: basePort, metro: basePort + 1, preview: basePort + 2, console: basePort + 3 };
}

/** Loads the optional `.env` file at the root and returns the ports of `npm run dev`. */
export function loadDevPorts(): Ports {
  const environmentFile = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  return listPorts(Number(process.env.DEV_BASE_PORT ?? 8080));
}

/** Keeps Expo's CLI from opening a browser, prompting, or contacting Expo's servers. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
