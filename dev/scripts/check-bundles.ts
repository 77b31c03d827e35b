import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import demoAccounts from '../data/accounts.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown> & { LSApplicationQueriesSchemes: string[] } };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        queries: { intent: { data: ManifestElement[] }[] }[];
      };
    };
  };
}

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/bundles');
const MAX_BUNDLE_BYTES = 8_000_000;
const ALLOWED_PERMISSIONS = [
  // expo-dev-client adds this one, with a build phase that deletes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const REQUIRED_MAP_SCHEMES: Record<Platform, string[]> = {
  ios: ['maps', 'comgooglemaps', 'iosamap', 'baidumap', 'waze'],
  android: ['google.navigation', 'amapuri', 'baidumap', 'waze'],
};

function runExpo(...commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
    env: { ...process.env, ...EXPO_ENVIRONMENT, API_URL: 'https://jianlin.example' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function readJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function listBundleProblems(platform: Platform): string[] {
  const { bundle } = readJson<{ fileMetadata: Record<Platform, { bundle: string }> }>('metadata.json')
    .fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bytecode = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
  const testCredentials = Object.values(demoAccounts.logins).flatMap(({ email, password }) => [
    email,
    password,
  ]);
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  return [
    ...(bytecode.length > MAX_BUNDLE_BYTES
      ? [`has ${bytecode.length} bytes, over the limit of ${MAX_BUNDLE_BYTES}`]
      : []),
    ...sources
      .filter((source) => /^\/(dev|apps\/mobile\/test)\//.test(source))
      .map((source) => `includes ${source}`),
    ...testCredentials
      .filter((text) => bytecode.includes(text))
      .map((text) => `includes the test credential ${text}`),
  ].map((problem) => `the ${platform} bundle ${problem}`);
}

function listNativeConfigProblems(): string[] {
  const { ios, android }: NativeConfig = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))
    ._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = [
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
  ];
  const declaredSchemes: Record<Platform, string[]> = {
    ios: ios.infoPlist.LSApplicationQueriesSchemes,
    android: manifest.queries.flatMap(({ intent }) => intent.map(({ data }) => data[0].$['android:scheme'])),
  };

  return [
    ...permissions
      .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
      .map((name) => `${name} is not needed`),
    ...PLATFORMS.flatMap((platform) =>
      REQUIRED_MAP_SCHEMES[platform]
        .filter((scheme) => !declaredSchemes[platform].includes(scheme))
        .map((scheme) => `${platform} does not declare the map scheme ${scheme}`),
    ),
  ];
}

runExpo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
);
const problems = [...PLATFORMS.flatMap(listBundleProblems), ...listNativeConfigProblems()];
problems.forEach((problem) => console.error(`error: ${problem}`));
process.exitCode = problems.length > 0 ? 1 : 0;
