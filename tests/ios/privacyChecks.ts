// Each check returns what is wrong, so that a test can also show that it finds its fault.

const OUTSIDE_SRC = [
  '/Root.tsx',
  '/app.json',
  '/createStores.ts',
  '/privacyPolicies.ts',
  '/index.ts',
  ...['', '.de', '.es', '.ja'].map((code) => `/docs/privacy${code}.md`),
];

const FORBIDDEN = {
  network: /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|downloadFileAsync|openURL)\b|\b(https?|wss?):\/\//,
  'a write to Health': /\b(toShare|save\w+(Sample|Route)|deleteObjects)\b/,
  'a receipt service': /\b(kitApi|verifyPurchase\w*)\b/,
  'a push token': /\bget(Expo|Device)PushTokenAsync\b/,
};

/** `ours` holds the text of each of our files in the bundle, by path. */
export const bundleFaults = ({ ours, code }) => [
  ...Object.keys(ours)
    .filter((path) => /\.test\./.test(path) || !(path.startsWith('/src/') || OUTSIDE_SRC.includes(path)))
    .map((path) => `${path} must not ship`),
  ...(code.match(/StandIn|Permission denied|00000000-0000-4000-8000-/) ?? []).map((text) => `test data: ${text}`),
  ...Object.entries(ours).flatMap(([path, text]) =>
    Object.keys(FORBIDDEN)
      .filter((name) => FORBIDDEN[name].test(text))
      .map((name) => `${path} has ${name}`),
  ),
];

const ENTITLEMENTS = ['com.apple.developer.healthkit', 'com.apple.developer.healthkit.background-delivery'];
const USAGES = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription', 'NSLocalNetworkUsageDescription'];

export const projectFaults = ({ entitlements, info, project }) =>
  [
    ...Object.keys(entitlements).filter((key) => !ENTITLEMENTS.includes(key)),
    ...Object.keys(info).filter(
      (key) => /UsageDescription|BackgroundModes|Tracking|FileSharing/.test(key) && !USAGES.includes(key),
    ),
    !info.NSHealthUpdateUsageDescription.includes('never writes') && 'the text about writing',
    info.NSAppTransportSecurity.NSAllowsArbitraryLoads !== false && 'arbitrary loads',
    // The local network is the development client's, whose build step removes this very text from a release.
    !(
      info.NSLocalNetworkUsageDescription.includes('Expo Dev Launcher') &&
      project.includes('Strip Local Network Keys for Release')
    ) && 'the local network stays in a release',
  ].filter(Boolean);
