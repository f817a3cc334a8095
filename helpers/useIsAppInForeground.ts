import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Android also reports `background` under a permission prompt or a share sheet. */
export const useIsAppInForeground = (): boolean => {
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return appState !== 'background';
};
