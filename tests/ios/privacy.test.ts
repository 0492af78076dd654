import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { scratchDirectory } from '../support/cleanUp';

const expo = (...args) =>
  execFileSync(process.execPath, [resolve('scripts/expo.mjs'), ...args], {
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', CI: '1' },
  });

function readOnlyFile(directory, pattern) {
  const files = readdirSync(directory, { recursive: true }).filter((file) => pattern.test(file));
  expect(files).toHaveLength(1);
  return readFileSync(join(directory, files[0]), 'utf8');
}

test('the iOS bundle holds the real libraries, and no stand-in, sample data, Health write or network call of ours', () => {
  const output = scratchDirectory();
  // Hermes' compiler does not run on every processor, and the check needs the text.
  expo('export', '-p', 'ios', '--no-bytecode', '--source-maps', '--output-dir', output);
  const { sections } = JSON.parse(readOnlyFile(output, /\.js\.map$/));
  const sources = sections.flatMap(({ map }) => map.sources);
  const sourcesContent = sections.flatMap(({ map }) => map.sourcesContent);
  const ours = sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));

  expect(ours).toContain('/src/modules/health/healthKitAdapter.ts');
  expect(ours.filter((source) => !source.startsWith('/src/') || /\.test\./.test(source)).sort()).toEqual([
    '/Root.tsx',
    '/app.json',
    '/createStores.ts',
    '/index.ts',
  ]);
  for (const library of ['/healthkit.ios.', 'expo-iap/', 'expo-sqlite/']) {
    expect(sources.some((source) => source.includes(library))).toBe(true);
  }
  expect(readOnlyFile(output, /\.js$/)).not.toMatch(/StandIn|Permission denied|00000000-0000-4000-8000-/);

  const forbidden =
    /\b(fetch|XMLHttpRequest|WebSocket|https?:|toShare|save\w+(Sample|Route)|deleteObjects|kitApi|verifyPurchase\w*)\b/;
  expect(ours.filter((source) => forbidden.test(sourcesContent[sources.indexOf(source)]))).toEqual([]);
}, 600_000);

test('the generated Info.plist and entitlements ask only for what the app uses', () => {
  // In a copy, as prebuild also edits package.json.
  const project = scratchDirectory();
  for (const name of ['app.json', 'package.json', 'assets']) cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'));
  expo('prebuild', project, '-p', 'ios', '--no-install', '--template', resolve('node_modules/expo/template.tgz'));

  const ios = join(project, 'ios');
  expect({ ...plist.parse(readOnlyFile(ios, /\.entitlements$/)) }).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.healthkit.background-delivery': true,
  });
  const info = plist.parse(readOnlyFile(ios, /\/Info\.plist$/));
  expect(
    Object.keys(info)
      .filter((key) => /UsageDescription|BackgroundModes|Tracking|FileSharing/.test(key))
      .sort(),
  ).toEqual(['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(info.NSHealthUpdateUsageDescription).toContain('never writes');
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);

  // The local network is the development client's, whose build step removes this very text from a release.
  expect(info.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  expect(readOnlyFile(ios, /project\.pbxproj$/)).toContain('Strip Local Network Keys for Release');
}, 600_000);
