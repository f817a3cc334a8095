import {type PropsWithChildren, useMemo} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ToastProvider} from '../components/ToastProvider';
import {ignoreRepeatedCommands} from '../helpers/ignoreRepeatedCommands';
import {NavigatorContext} from '../helpers/navigation';
import {ServicesContext} from '../helpers/services';
import {DARK_COLORS, LIGHT_COLORS} from '../helpers/theme';
import {ThemeContext} from '../helpers/useThemeColors';
import type {Navigator} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/createStore';
import {useAppSelector} from '../store/hooks';
import {selectAppearance} from '../store/settings';

interface ScreenProvidersProps extends PropsWithChildren {
  services: Services;
  store: AppStore;
  /** Must keep its identity between renders. */
  navigator: Navigator;
}

const ScreenRoot = ({children}: PropsWithChildren) => {
  const setting = useAppSelector(selectAppearance);
  const systemAppearance = useColorScheme();
  const appearance = setting === 'auto' ? systemAppearance : setting;
  const colors = appearance === 'light' ? LIGHT_COLORS : DARK_COLORS;

  return (
    <ThemeContext value={colors}>
      <GestureHandlerRootView
        style={[styles.root, {backgroundColor: colors.background}]}>
        <ToastProvider>{children}</ToastProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
};

/** Wraps one screen. The host supplies the safe-area insets around it. */
export const ScreenProviders = ({
  services,
  store,
  navigator,
  children,
}: ScreenProvidersProps) => {
  const guardedNavigator = useMemo(
    () => ignoreRepeatedCommands(navigator),
    [navigator],
  );
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <NavigatorContext value={guardedNavigator}>
          <ScreenRoot>{children}</ScreenRoot>
        </NavigatorContext>
      </ServicesContext>
    </Provider>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});
