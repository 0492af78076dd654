import { useEffect, useState } from 'react';
import type { ShownNotification } from '../stand-ins/NotificationsStandIn';
import type { BrowserPhone } from './BrowserPhone';

/** The system's banner for the latest notification. */
export function Banner({ phone }: { phone: BrowserPhone }) {
  const [shown, setShown] = useState<ShownNotification | null>(null);
  useEffect(() => phone.notifications.watch(setShown), [phone]);
  if (!shown) return null;
  function tap(notification: ShownNotification) {
    setShown(null);
    phone.notifications.tap(notification);
  }
  return (
    <div className="banner" role="status" aria-label="Notification">
      <button onClick={() => tap(shown)}>
        <b>{phone.stores.system.appName}</b> {shown.body}
      </button>
      <button aria-label="Put away" onClick={() => setShown(null)}>
        ×
      </button>
    </div>
  );
}
