// Runs Expo's CLI without telemetry, and without needing a network or an Expo account.
import { createRequire } from 'node:module';

process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
if (process.argv.includes('--web')) process.env.EXPO_UNSTABLE_HEADLESS ??= '1';

createRequire(import.meta.url)('expo/bin/cli');
