import {createContext, useEffect, useSyncExternalStore} from 'react';
import type {NavigationButtonId, Navigator} from '../services/Navigator';
import {useRequiredContext} from './useRequiredContext';

export const NavigatorContext = createContext<Navigator | null>(null);

export const useNavigator = (): Navigator =>
  useRequiredContext(NavigatorContext);

export const useNavigationButton = (
  buttonId: NavigationButtonId,
  onPress: () => void,
): void => {
  const navigator = useNavigator();
  useEffect(
    () =>
      navigator.addButtonListener(pressedButtonId => {
        if (pressedButtonId === buttonId) {
          onPress();
        }
      }),
    [navigator, buttonId, onPress],
  );
};

export const useIsScreenVisible = (): boolean => {
  const navigator = useNavigator();
  return useSyncExternalStore(
    navigator.addVisibilityListener,
    navigator.isVisible,
  );
};
