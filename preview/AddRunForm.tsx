import { useState } from 'react';
import { FAVOURITES } from '../history/generatedHistory';
import { parseDecimal } from '../src/modules/basics/input/numbers';
import { formatProblem } from '../src/modules/format/problems';
import type { BrowserPhone } from './BrowserPhone';

const KNOWN = FAVOURITES.map(({ ground, distanceM }, index) => ({ index, ground, distanceM })).filter(
  ({ ground }, index) => ground !== FAVOURITES[index - 1]?.ground,
);

export function AddRunForm({ phone }: { phone: BrowserPhone }) {
  const [form, setForm] = useState({ km: '5', time: '25:00', favourite: '' });
  const [error, setError] = useState<string | null>(null);

  function add() {
    const km = parseDecimal(form.km, 500, ',');
    const parts = form.time.trim().match(/^(?:(\d+):)?(\d+):([0-5]\d)$/);
    const durationSec = parts ? Number(parts[1] ?? 0) * 3600 + Number(parts[2]) * 60 + Number(parts[3]) : 0;
    const isValid =
      km.value !== undefined && km.value > 0 && km.value <= 500 && durationSec > 0 && durationSec <= 86_400;
    setError(
      isValid
        ? null
        : km.error
          ? formatProblem(km.error)
          : 'Give up to 500 km, and a time such as 24:10, up to 24:00:00.',
    );
    if (isValid)
      phone.addRun({
        distanceM: km.value * 1000,
        durationSec,
        favourite: form.favourite === '' ? null : Number(form.favourite),
      });
  }

  function follow(favourite: string) {
    setForm({
      ...form,
      favourite,
      km: favourite === '' ? form.km : String(FAVOURITES[Number(favourite)].distanceM / 1000),
    });
  }

  return (
    <fieldset>
      <legend>A new run</legend>
      <label>
        Kilometres <input size={6} value={form.km} onChange={({ target }) => setForm({ ...form, km: target.value })} />
      </label>
      <label>
        Time taken{' '}
        <input size={8} value={form.time} onChange={({ target }) => setForm({ ...form, time: target.value })} />
      </label>
      <label>
        Ground{' '}
        <select value={form.favourite} onChange={({ target }) => follow(target.value)}>
          <option value="">New ground</option>
          {KNOWN.map(({ index, ground, distanceM }) => (
            <option
              key={index}
              value={index}
            >{`Known ${ground === 'athleticsTrack' ? 'athletics track' : 'loop'} of ${distanceM / 1000} km`}</option>
          ))}
        </select>
      </label>
      <button onClick={add}>Add a run</button>
      {error && <p role="alert">{error}</p>}
    </fieldset>
  );
}
