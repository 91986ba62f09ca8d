import { useEffect, useRef } from 'react';

const FORWARD_KEYS = [' ', 'PageDown', 'ArrowRight'];

/** A presenter's clicker sends one of the forward keys. Null leaves the keys alone, as a dialog needs. */
export function useClicker(onClick: (() => void) | null): void {
  // Someone who has tabbed to a control means that one. A tap leaves the focus behind by chance.
  const hasTabbed = useRef(false);
  useEffect(() => {
    function onKey(event: KeyboardEvent): void {
      const { key, type, repeat, altKey, ctrlKey, metaKey } = event;
      if (key === 'Tab') hasTabbed.current = true;
      if (!onClick || !FORWARD_KEYS.includes(key) || altKey || ctrlKey || metaKey) return;
      const focused = document.activeElement?.getAttribute('role');
      if (hasTabbed.current && focused === (key === ' ' ? 'button' : 'slider')) return;
      event.preventDefault();
      event.stopPropagation();
      if (type === 'keydown' && !repeat) onClick();
    }
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    window.addEventListener('keydown', onKey, options);
    window.addEventListener('keyup', onKey, options);
    window.addEventListener('pointerdown', () => (hasTabbed.current = false), options);
    return () => listening.abort();
  }, [onClick]);
}
