import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT, loadDevPorts } from './environment';

/** A phone reaches this machine by its address on the local network. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

const { values: options, positionals: requestedNames } = parseArgs({
  options: { reset: { type: 'boolean', default: false } },
  allowPositionals: true,
});
const ports = loadDevPorts();
const apiUrl = `http://localhost:${ports.api}`;
const lanAddress = findLanAddress();

const processes = [
  {
    name: 'api',
    url: `${apiUrl} (sent SMS and mail: ${apiUrl}/dev/inbox)`,
    command: `npm run --silent generate:pictures && go -C server run ./dev -reset=${options.reset}`,
    env: { HTTP_ADDRESS: `:${ports.api}`, PUBLIC_URL: apiUrl },
  },
  {
    name: 'metro',
    url: `http://${lanAddress}:${ports.metro}`,
    command: `npx expo start --dev-client --port ${ports.metro}`,
    cwd: 'apps/mobile',
    env: { ...EXPO_ENVIRONMENT, API_URL: process.env.API_URL ?? `http://${lanAddress}:${ports.api}` },
  },
  {
    name: 'preview',
    url: `http://localhost:${ports.preview}`,
    command: `npx expo start --web --localhost --port ${ports.preview}`,
    cwd: 'dev/preview',
    env: EXPO_ENVIRONMENT,
  },
  {
    name: 'console',
    url: `http://localhost:${ports.console}/console/`,
    command: `npm run --silent dev -- --port ${ports.console}`,
    cwd: 'apps/console',
    env: { API_URL: apiUrl },
  },
];

const selectedProcesses = processes.filter(
  ({ name }) => requestedNames.length === 0 || requestedNames.includes(name),
);

for (const { name, url } of selectedProcesses) {
  console.log(`${name.padEnd(8)} ${url}`);
}

concurrently(selectedProcesses, { killOthersOn: ['success', 'failure'], prefixColors: 'auto' }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
