import { useEffect } from 'react';

// A focused TextInput stops the propagation of its key events.
const LISTENER_OPTIONS = { capture: true };

/** Calls `onDismiss` for the Escape key. */
export const useDismissKey = (onDismiss) =>
  useEffect(() => {
    const handleKeyDown = ({ key }) => key === 'Escape' && onDismiss();
    document.addEventListener('keydown', handleKeyDown, LISTENER_OPTIONS);
    return () => document.removeEventListener('keydown', handleKeyDown, LISTENER_OPTIONS);
  }, [onDismiss]);
