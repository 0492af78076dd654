import { useState } from 'react';
import { BrowserPhone } from './BrowserPhone';
import { keepFile } from './keptFile';
import { DEFAULT_RUNS } from './savedState';

const HISTORY_SIZES = [0, 1, 21, 143, 2000];

function LoadedFile({ phone }: { phone: BrowserPhone }) {
  return (
    <>
      <p className="loaded">
        Loaded {phone.state.history}. {phone.skipped}
      </p>
      <label>
        <input
          type="checkbox"
          checked={phone.state.isAsOfLastRun}
          onChange={({ target }) => phone.reopen({ isAsOfLastRun: target.checked })}
        />
        See it as of its last run
      </label>
      <button onClick={() => BrowserPhone.switchTo(DEFAULT_RUNS)}>Remove my data from this browser</button>
    </>
  );
}

/** They also work where the phone could not start. */
export function HistoryControls({ phone }: { phone: BrowserPhone | null }) {
  const [share, setShare] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function load(input: HTMLInputElement) {
    const file = input.files?.[0];
    if (!file) return;
    setError(null);
    setShare(0);
    try {
      await keepFile(file, setShare);
      BrowserPhone.switchTo(file.name);
    } catch (cause) {
      setError((cause as Error).message);
      setShare(null);
      // So that the same file can be chosen again.
      input.value = '';
    }
  }

  return (
    <>
      <fieldset>
        <legend>Your own runs</legend>
        <label>
          A recording, or Health’s export.zip{' '}
          <input
            type="file"
            accept=".zip,.xml,.json,.gz"
            disabled={share !== null}
            onChange={({ target }) => void load(target)}
          />
        </label>
        {share !== null && (
          <label>
            Reading, {Math.floor(share * 100)}% <progress value={share} />
          </label>
        )}
        {error !== null && <p role="alert">{error}</p>}
        <p>
          The file never leaves this machine. This browser keeps its runs, VO₂max and resting heart rate until you
          choose “Remove my data”, or start over.
        </p>
        {typeof phone?.state.history === 'string' && <LoadedFile phone={phone} />}
      </fieldset>
      <fieldset>
        <legend>Start over with</legend>
        {HISTORY_SIZES.map((runs) => (
          <button key={runs} onClick={() => BrowserPhone.switchTo(runs)}>
            {runs} generated
          </button>
        ))}
      </fieldset>
    </>
  );
}
