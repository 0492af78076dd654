import { gzipSync } from 'node:zlib';
import { readHistoryFile } from './historyFile';

const read = (contents, name, sizeBytes = contents.length) =>
  readHistoryFile({ name, sizeBytes, blob: new Blob([contents]) });
const messageOf = (...args) => read(...args).catch(({ message }) => message);

const PHOTO = Buffer.from('\xff\xd8\xff\xe0\0\x10JFIF\0\x01\x1b[2J', 'latin1');
const NEITHER = 'it is neither Health’s export (.zip or .xml) nor a recording (.json or .json.gz).';

test.each(['a.jpg', 'a.zip', 'a.xml', 'a.json', 'a.json.gz'])('a photo named %s gets one plain line', async (name) => {
  expect(await messageOf(PHOTO, name)).toBe(`Cannot read the file ${name}: ${NEITHER}`);
});

test('so do a packed photo, an empty file, and a binary that starts like JSON', async () => {
  expect(await messageOf(gzipSync(PHOTO), 'a.gz')).toBe(`Cannot read the recording a.gz: ${NEITHER}`);
  expect(await messageOf('', 'a.zip')).toBe('Cannot read the file a.zip: it is empty.');
  expect(await messageOf(Buffer.concat([Buffer.from('{"a":'), PHOTO]), 'a')).toMatch(/^Cannot read [ -~]+$/);
});

test('a gzip is known without its name', async () => {
  const json = '{"workouts":[],"note":"走る"}';
  expect((await read(gzipSync(json), 'a.json')).file).toEqual({ recordingJson: json });
});

test('a recording past the limit is refused, packed or not', async () => {
  expect(await messageOf('{}', 'a.json', 300e6 + 1)).toMatch('it is over 300 MB, which is the limit.');
  expect(await messageOf(gzipSync(Buffer.alloc(300e6 + 1, ' '), { level: 1 }), 'a.json.gz')).toMatch(
    'it unpacks to over 300 MB, which is the limit.',
  );
});
