import { STORE_ANSWERS, type StoreAnswer } from '../stand-ins/IapStandIn';
import { BrowserPhone } from './BrowserPhone';
import { keepRecording } from './recordingFile';

const HISTORY_SIZES = [0, 1, 21, 143, 2000];

export function HistoryControls({ onError }: { onError: (error: Error) => void }) {
  const load = (file: File) => keepRecording(file).then(() => BrowserPhone.switchTo(file.name), onError);
  return (
    <fieldset>
      <legend>Start over with</legend>
      {HISTORY_SIZES.map((runs) => (
        <button key={runs} onClick={() => BrowserPhone.switchTo(runs)}>
          {runs} generated
        </button>
      ))}
      <label>
        A recording{' '}
        <input
          type="file"
          accept=".json,.gz"
          onChange={({ target }) => void (target.files?.[0] && load(target.files[0]))}
        />
      </label>
    </fieldset>
  );
}

export function PhoneControls({ phone }: { phone: BrowserPhone }) {
  // Health tells the app of few changes, so each of these ends by returning to it.
  const andReturn = (change: () => void) => {
    change();
    phone.returnToApp();
  };
  const toggle = (name: 'denied' | 'locked', label: string) => (
    <label>
      <input
        type="checkbox"
        defaultChecked={phone.state[name]}
        onChange={({ target }) => andReturn(() => phone.set({ [name]: target.checked }))}
      />
      {label}
    </label>
  );
  return (
    <>
      <fieldset>
        <legend>Health</legend>
        {toggle('denied', 'Permission denied')}
        {toggle('locked', 'Phone locked')}
        <button onClick={() => phone.addRun()}>Add a run</button>
        <button onClick={() => andReturn(() => phone.deleteNewestRun())}>Delete the newest run</button>
      </fieldset>
      <fieldset>
        <legend>App Store</legend>
        <label>
          Answers with{' '}
          <select
            defaultValue={phone.state.storeAnswer}
            onChange={({ target }) => phone.set({ storeAnswer: target.value as StoreAnswer })}
          >
            {STORE_ANSWERS.map((answer) => (
              <option key={answer}>{answer}</option>
            ))}
          </select>
        </label>
        <button onClick={() => phone.approvePurchase()}>Approve a purchase</button>
        <button onClick={() => andReturn(() => phone.refund())}>Refund</button>
      </fieldset>
      <fieldset>
        <legend>App</legend>
        <button onClick={() => phone.returnToApp()}>Leave and return</button>
        <button onClick={() => location.reload()}>Quit and reopen</button>
        <button onClick={() => phone.reinstall()}>Reinstall</button>
      </fieldset>
    </>
  );
}
