import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_URL,
  CONSOLE_URL,
  DATABASE_URL,
  PORTS,
  PREVIEW_URL,
  USES_DEV_SERVERS,
} from './support/environment';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/scripts/environment';

const BUILD_TIMEOUT_MS = 15 * 60_000;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/e2e');

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath;
}

const webServers: { url: string; command: string; env: Record<string, string> }[] = [
  {
    url: `${API_URL}/readyz`,
    command: 'npm run --silent generate:pictures && go -C server run ./dev -reset',
    env: {
      DATABASE_URL,
      HTTP_ADDRESS: `localhost:${PORTS.api}`,
      PUBLIC_URL: API_URL,
      MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media'),
    },
  },
  {
    url: PREVIEW_URL,
    command: `npm run build --workspace @jianlin/preview && npx sirv dev/preview/dist --single --quiet --port ${PORTS.preview}`,
    env: EXPO_ENVIRONMENT,
  },
  {
    url: `${CONSOLE_URL}/`,
    command: `npm run build --workspace @jianlin/console && npm run preview --workspace @jianlin/console -- --port ${PORTS.console}`,
    env: { API_URL },
  },
];

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  workers: USES_DEV_SERVERS ? 1 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    timezoneId: 'Asia/Phnom_Penh',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'tests', testMatch: '**/*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '**/*.scenes.ts',
      fullyParallel: true,
      use: { deviceScaleFactor: 1.5 },
    },
    { name: 'bench', testMatch: '**/*.bench.ts', timeout: 300_000 },
  ],
  webServer: USES_DEV_SERVERS
    ? []
    : webServers.map((server) => ({ ...server, cwd: ROOT_DIRECTORY, timeout: BUILD_TIMEOUT_MS })),
});
