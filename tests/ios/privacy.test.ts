import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { assocPath, once } from 'ramda';
import { CATALOGUES } from '../../src/modules/format/catalogues';
import { scratchDirectory } from '../support/cleanUp';
import { bundleFaults, projectFaults } from './privacyChecks';

jest.setTimeout(600_000);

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

const bundle = once(() => {
  const output = scratchDirectory();
  // Hermes' compiler does not run on every processor, and the check needs the text.
  expo('export', '-p', 'ios', '--no-bytecode', '--source-maps', '--output-dir', output);
  const { sections } = JSON.parse(readOnlyFile(output, /\.js\.map$/));
  const sources = sections.flatMap(({ map }) => map.sources.map((path, index) => [path, map.sourcesContent[index]]));
  const ours = Object.fromEntries(sources.filter(([path]) => path.startsWith('/') && !path.includes('/node_modules/')));
  return { paths: sources.map(([path]) => path), ours, code: readOnlyFile(output, /\.js$/) };
});

function prebuild(changeConfig = (config) => config) {
  // In a copy, as prebuild also edits package.json.
  const copy = scratchDirectory();
  for (const name of ['package.json', 'assets']) cpSync(name, join(copy, name), { recursive: true });
  writeFileSync(join(copy, 'app.json'), JSON.stringify(changeConfig(JSON.parse(readFileSync('app.json', 'utf8')))));
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  expo('prebuild', copy, '-p', 'ios', '--no-install', '--template', resolve('node_modules/expo/template.tgz'));
  const ios = join(copy, 'ios');
  return {
    entitlements: { ...plist.parse(readOnlyFile(ios, /\.entitlements$/)) },
    info: { ...plist.parse(readOnlyFile(ios, /\/Info\.plist$/)) },
    manifest: plist.parse(readOnlyFile(ios, /\/PrivacyInfo\.xcprivacy$/)),
    prompts: Object.fromEntries(
      ['de', 'es', 'ja'].map((code) => [code, readOnlyFile(ios, new RegExp(`${code}.lproj/InfoPlist.strings$`))]),
    ),
    project: readOnlyFile(ios, /project\.pbxproj$/),
  };
}

const generated = once(prebuild);

describe('the iOS bundle', () => {
  const ADAPTER = '/src/modules/device/health/healthKitAdapter.ts';

  test('holds the real libraries, and no stand-in, sample data, Health write or network call of ours', () => {
    const { paths, ours } = bundle();
    expect(ours[ADAPTER]).toContain('requestAuthorization');
    for (const library of [
      '/healthkit.ios.',
      'expo-iap/',
      'expo-sqlite/',
      'expo-notifications/',
      'datetimepicker.ios.',
    ]) {
      expect(paths.some((path) => path.includes(library))).toBe(true);
    }
    expect(bundleFaults(bundle())).toEqual([]);
  });

  test('holds the privacy policy, which so needs no network', () => {
    expect(bundle().code).toContain('Running Analytics collects no data.');
  });

  test.each([
    ["const home = 'https://example.com/runs';", 'network'],
    ['const home = `http://${host}`;', 'network'],
    ['await fetch(home);', 'network'],
    ['new XMLHttpRequest();', 'network'],
    ['new WebSocket(home);', 'network'],
    ['library.requestAuthorization({ toShare: types });', 'a write to Health'],
    ['library.saveQuantitySample(sample);', 'a write to Health'],
    ['library.deleteObjects(type);', 'a write to Health'],
    ['library.verifyPurchaseWithProvider(purchase);', 'a receipt service'],
    ['library.getExpoPushTokenAsync();', 'a push token'],
  ])('fails its check with %s put in', (line, fault) => {
    expect(bundleFaults(assocPath(['ours', ADAPTER], bundle().ours[ADAPTER] + line, bundle()))).toEqual([
      `${ADAPTER} has ${fault}`,
    ]);
  });

  test.each(['/history/random.ts', '/src/stores/RunsStore.test.ts'])('fails its check with %s put in', (path) => {
    expect(bundleFaults(assocPath(['ours', path], '', bundle()))).toEqual([`${path} must not ship`]);
  });

  test('fails its check with a stand-in’s code put in', () => {
    expect(bundleFaults({ ...bundle(), code: readFileSync('stand-ins/IapStandIn.ts', 'utf8') })).toEqual([
      'test data: StandIn',
    ]);
  });
});

describe('the generated project', () => {
  test('asks only for what the app uses, and for iOS 18', () => {
    expect(projectFaults(generated())).toEqual([]);
    expect(Object.values(generated().entitlements)).toEqual([true, true]);
    expect(generated().project).toContain('IPHONEOS_DEPLOYMENT_TARGET = 18.0;');
  });

  // expo-sqlite calls `fstatfs`, and has no manifest of its own.
  test('ships a privacy manifest that gives a reason for reading disk space, and no tracking or collection', () => {
    expect(generated().manifest).toEqual({
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
    expect(generated().project).toMatch(/isa = PBXResourcesBuildPhase;[^}]*PrivacyInfo\.xcprivacy in Resources/);
  });

  test('fails its check when the notifications plugin is left to its defaults', () => {
    const withoutPlugin = ({ expo }) => ({
      expo: { ...expo, plugins: expo.plugins.filter(([name]) => name !== 'expo-notifications') },
    });
    expect(projectFaults(prebuild(withoutPlugin))).toEqual(['aps-environment']);
  });

  test.each([
    [['info', 'NSLocationWhenInUseUsageDescription'], 'Why', 'NSLocationWhenInUseUsageDescription'],
    [['info', 'UIBackgroundModes'], ['remote-notification'], 'UIBackgroundModes'],
    [['info', 'UIFileSharingEnabled'], true, 'UIFileSharingEnabled'],
    [['info', 'NSHealthUpdateUsageDescription'], 'Saves runs.', 'the text about writing'],
    [['info', 'NSAppTransportSecurity', 'NSAllowsArbitraryLoads'], true, 'arbitrary loads'],
    [['project'], '', 'the local network stays in a release'],
  ])('fails its check with %j set to %j', (path, value, fault) => {
    expect(projectFaults(assocPath(path, value, generated()))).toEqual([fault]);
  });
});

test('the HealthKit library is patched to throw where it would end the app', () => {
  const source = readFileSync('node_modules/@kingstinct/react-native-healthkit/ios/WorkoutProxy.swift', 'utf8');
  expect(source).toContain('try await getRouteLocations(');
  expect(source).not.toContain('try!');
});

test('iOS is told each language of the catalogues, and gets Health’s prompt in it', () => {
  const { info, prompts } = generated();
  expect(info.CFBundleLocalizations).toEqual(Object.keys(CATALOGUES));
  for (const text of Object.values(prompts))
    expect(text).toMatch(/NSHealthShareUsageDescription.*iPhone[^]*NSHealthUpdateUsageDescription/);
});
