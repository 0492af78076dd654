export const LOCKED = /Code=6/;
export const DAMAGED_FILE = /not a database|malformed|no such table/;
export const APP_STORE =
  /while (buying|restoring|reading the entitlement|asking for the price|connecting to the App Store|finishing a trans)/;

const expected = [];

const lines = () => console.error.mock.calls.map((parts) => parts.join(' '));

export const logged = () => lines().join('\n');

/** For a test that causes failures: the app may log those that match. Any other `console.error` fails the test. */
export const mayLog = (...patterns) => void expected.push(...patterns);

export function takeUnexpectedLines() {
  const patterns = expected.splice(0);
  return lines().filter((line) => !patterns.some((pattern) => pattern.test(line)));
}
