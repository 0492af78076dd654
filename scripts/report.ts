import moment from 'moment';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readHistoryPath } from '../history/readHistoryPath';
import { describeSkipped } from '../history/skipped';
import { buildReport } from './buildReport';
import { CORRECTION_FLAGS, type CorrectionFlag } from './correctRun';

const USAGE =
  'Usage: npm run -s report -- EXPORT_OR_RECORDING [--unlocked] [--max-hr N] [--units km|mi] [--now ISO] [--condensed] [--week-start mon|sun] [--race DAY,METRES] [--trim UUID,START_SEC,END_SEC] [--distance UUID,METRES] [--official UUID,METRES,SECONDS]';

async function main(): Promise<void> {
  const { values, positionals, tokens } = parseArgs({
    tokens: true,
    allowPositionals: true,
    options: {
      unlocked: { type: 'boolean', default: false },
      'max-hr': { type: 'string' },
      units: { type: 'string', default: 'km' },
      now: { type: 'string' },
      condensed: { type: 'boolean', default: false },
      race: { type: 'string' },
      trim: { type: 'string', multiple: true },
      distance: { type: 'string', multiple: true },
      official: { type: 'string', multiple: true },
      'week-start': { type: 'string', default: 'mon' },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const units = values.units.trim().toLowerCase();
  if (units !== 'km' && units !== 'mi') throw new Error(`--units "${values.units}": use km or mi.`);
  const weekStart = values['week-start'].trim().toLowerCase().replace(/day$/, '');
  if (weekStart !== 'mon' && weekStart !== 'sun')
    throw new Error(`--week-start "${values['week-start']}": use mon or sun.`);
  const now = values.now === undefined ? moment() : moment(values.now.trim(), moment.ISO_8601, true);
  if (!now.isValid()) throw new Error(`--now "${values.now}": use an ISO date, such as 2026-01-31T12:00:00Z.`);

  // npm runs scripts in the project's root, but the path is meant from where it was typed.
  const history = await readHistoryPath(resolve(process.env.INIT_CWD ?? '', positionals[0]));
  const report = await buildReport(history, {
    unlocked: values.unlocked,
    maxHr: values['max-hr'],
    units,
    nowMs: now.valueOf(),
    condensed: values.condensed,
    weekStart,
    race: values.race,
    corrections: tokens.filter(
      (token) => token.kind === 'option' && token.name in CORRECTION_FLAGS,
    ) as CorrectionFlag[],
  });
  const skipped = describeSkipped(history);
  if (skipped) console.error(skipped);
  console.log(JSON.stringify(report, null, 2));
}

main().catch((error: Error) => {
  console.error(error.message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
