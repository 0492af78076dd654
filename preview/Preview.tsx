import { useEffect, useState } from 'react';
import { App } from '../src/pages/App';
import { Banner } from './Banner';
import { BrowserPhone } from './BrowserPhone';
import { PhoneControls } from './Controls';
import { HistoryControls } from './HistoryControls';
import './preview.css';

const launch = BrowserPhone.launch();

/** The app at phone size, with controls for the world around it: beside it, or below it in a narrow window. */
export function Preview() {
  const [phone, setPhone] = useState<BrowserPhone | null>(null);
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => void launch.then(setPhone, setError), []);
  return (
    <div className="preview">
      <main>
        {phone ? (
          <>
            <App stores={phone.stores} />
            <Banner phone={phone} />
          </>
        ) : (
          error && (
            <p role="alert">The preview cannot start. If it is open in another tab, close that one. {error.message}</p>
          )
        )}
      </main>
      <aside aria-label="Preview controls">
        <HistoryControls phone={phone} />
        {phone && <PhoneControls phone={phone} />}
      </aside>
    </div>
  );
}
