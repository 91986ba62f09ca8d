import { useEffect } from 'react';
import type { LiveSession } from '../../../playback/live/session';

const FORWARD_KEYS = [' ', 'PageDown', 'ArrowRight', 'ArrowDown'];
/** Escape closes every dialog already. */
const BACK_KEYS = ['PageUp', 'ArrowLeft', 'ArrowUp'];
/** A clicker's Start and Blank buttons. */
const OTHER_KEYS = ['F5', '.', 'b'];
const KEYS = [...FORWARD_KEYS, ...BACK_KEYS, ...OTHER_KEYS];

/** Handles the keys that a presenter's clicker sends, and blocks their usual action in the browser. */
export function useClicker(session: LiveSession): void {
  useEffect(() => {
    // After Tab, keys go to the focused control. Focus that a tap left behind is ignored.
    let hasTabbed = false;
    function onKey(event: KeyboardEvent): void {
      const { key, type, repeat, altKey, ctrlKey, metaKey } = event;
      if (key === 'Tab') hasTabbed = true;
      if (!KEYS.includes(key) || altKey || ctrlKey || metaKey) return;
      const focused = hasTabbed && document.activeElement?.getAttribute('role');
      if (focused === (key === ' ' ? 'button' : 'slider') && !OTHER_KEYS.includes(key)) return;
      event.preventDefault();
      event.stopPropagation();
      if (type !== 'keydown' || repeat) return;
      if (FORWARD_KEYS.includes(key)) session.click();
      if (BACK_KEYS.includes(key)) session.cancel();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKey, options);
    window.addEventListener('keyup', onKey, options);
    window.addEventListener('pointerdown', () => (hasTabbed = false), options);
    return () => listening.abort();
  }, [session]);
}
