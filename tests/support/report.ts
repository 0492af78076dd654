import { spawnSync } from 'node:child_process';

export const runReport = (...args) =>
  spawnSync('npm', ['run', '-s', 'report', '--', ...args], {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    env: { ...process.env, TZ: 'UTC' },
  });
