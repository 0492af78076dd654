import { spawnSync } from 'node:child_process';

export const runReportIn = (timeZone, ...args) =>
  spawnSync('npm', ['run', '-s', 'report', '--', ...args], {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
    env: { ...process.env, TZ: timeZone },
  });

export const runReport = (...args) => runReportIn('UTC', ...args);
