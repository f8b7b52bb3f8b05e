import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onDismiss` for Android's Back button, in place of leaving the screen. */
export const useDismissKey = (onDismiss) =>
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
