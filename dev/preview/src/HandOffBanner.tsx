import { type ReactElement, useEffect, useState } from 'react';

const BANNER_DURATION_MS = 6000;
const handOffEvents = new EventTarget();

/** Shows what a phone would hand to another app. */
export function showHandOff(description: string): void {
  handOffEvents.dispatchEvent(new CustomEvent('hand-off', { detail: description }));
}

export function HandOffBanner(): ReactElement | null {
  const [event, setEvent] = useState<Event>();

  useEffect(() => {
    handOffEvents.addEventListener('hand-off', setEvent);
    return () => handOffEvents.removeEventListener('hand-off', setEvent);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setEvent(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [event]);

  if (!(event instanceof CustomEvent)) return null;
  return (
    <pre data-testid="hand-off" className="hand-off-banner">
      {event.detail}
    </pre>
  );
}
