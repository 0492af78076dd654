import { runReport } from '../support/report';
import { pathOf } from './support';

jest.setTimeout(300_000);

/** Each id gives way to its run's place in the list. */
function reportWithoutIds(file) {
  const { stdout, stderr } = runReport(pathOf(file), '--unlocked', '--max-hr', '190', '--now', '2017-11-01T12:00:00Z');
  expect(stderr).toBe('');
  const { runs, withoutDistance } = JSON.parse(stdout);
  const ids = [...runs, ...withoutDistance].map(({ id }) => id);
  return JSON.parse(stdout, (_, value) => (ids.includes(value) ? ids.indexOf(value) : value));
}

test('Health’s export gives the same report as the recording that was made from it', () => {
  const report = reportWithoutIds('health-export-apps.zip');
  expect(report.runs).toHaveLength(17);
  expect(report).toEqual(reportWithoutIds('health-export-apps.json.gz'));
});
