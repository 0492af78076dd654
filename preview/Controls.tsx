import { STORE_ANSWERS } from '../stand-ins/IapStandIn';
import { PERMISSION_STATES, type PermissionState } from '../stand-ins/NotificationsStandIn';
import { AddRunForm } from './AddRunForm';
import { BrowserPhone } from './BrowserPhone';
import type { World } from './savedState';

export function PhoneControls({ phone }: { phone: BrowserPhone }) {
  // Health tells the app of few changes, so each of these ends by returning to it.
  const andReturn = (change: () => void) => {
    change();
    phone.returnToApp();
  };
  const choice = <Name extends 'storeAnswer' | 'notifyAnswer'>(
    name: Name,
    label: string,
    options: readonly World[Name][],
  ) => (
    <label>
      {label}{' '}
      <select defaultValue={phone.state[name]} onChange={({ target }) => phone.set({ [name]: target.value })}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
  const permit = (permission: PermissionState) => andReturn(() => Object.assign(phone.notifications, { permission }));
  const toggle = (name: 'denied' | 'deniedDetail' | 'locked' | 'hangs', label: string) => (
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
        {toggle('deniedDetail', 'Distance and routes not allowed')}
        {toggle('locked', 'Phone locked')}
        {toggle('hangs', 'Health never answers')}
        <button onClick={() => andReturn(() => phone.deleteNewestRun())}>Delete the newest run</button>
        <button onClick={() => phone.deleteNewestRun(true)}>Delete it while the app is closed</button>
        <button onClick={() => andReturn(() => phone.forgetDailyPrompt())}>Keep only the permissions of 0.1.0</button>
      </fieldset>
      <AddRunForm phone={phone} />
      <fieldset>
        <legend>Notifications</legend>
        {choice('notifyAnswer', 'The prompt ends as', PERMISSION_STATES.slice(1))}
        <button onClick={() => permit('allowed')}>Allow in Settings</button>
        <button onClick={() => permit('denied')}>Block in Settings</button>
        <button onClick={() => phone.reopen({ launchTap: phone.notifications.shown.at(-1) ?? null })}>
          Quit, then tap the last one
        </button>
      </fieldset>
      <fieldset>
        <legend>App Store</legend>
        {choice('storeAnswer', 'Answers with', STORE_ANSWERS)}
        <button onClick={() => phone.approvePurchase()}>Approve a purchase</button>
        <button onClick={() => andReturn(() => phone.refund())}>Refund</button>
      </fieldset>
      <fieldset>
        <legend>App</legend>
        <button onClick={() => phone.returnToApp()}>Leave and return</button>
        <button onClick={() => phone.reopen()}>Quit and reopen</button>
        <button onClick={() => phone.reopen({ loses: 'cache' })}>Purge the cache</button>
        <button onClick={() => void phone.writeNotes()}>Write a note on every other run</button>
        <button onClick={() => phone.reinstall()}>Reinstall</button>
      </fieldset>
    </>
  );
}
