import {useMemo} from 'react';
import {Navigation, type NavigationProps} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DARK_COLORS} from '../../helpers/theme';
import type {AnalysisScreenProps, ScreenName} from '../../services/Navigator';
import type {Services} from '../../services/Services';
import type {AppStore} from '../../store/createStore';
import {ScreenProviders} from '../../views/ScreenProviders';
import {SCREENS} from '../../views/screens';
import {createNavigatorFactory} from './createNavigatorFactory';
import {buildDefaultOptions, buildStackLayout, MAIN_STACK_ID} from './layouts';
import {NativeTheme} from './NativeTheme';

/** Registers every screen, and shows Home whenever the system launches the app. */
export const registerScreens = (services: Services, store: AppStore): void => {
  const createNavigator = createNavigatorFactory();

  for (const name of Object.keys(SCREENS) as ScreenName[]) {
    const {component: Screen, topBar} = SCREENS[name];
    const ProvidedScreen = ({
      componentId,
      ...screenProps
    }: NavigationProps & AnalysisScreenProps) => {
      const navigator = useMemo(
        () => createNavigator(componentId, name),
        [componentId],
      );
      return (
        <SafeAreaProvider>
          <ScreenProviders
            services={services}
            store={store}
            navigator={navigator}>
            <Screen {...screenProps} />
            {topBar && <NativeTheme componentId={componentId} />}
          </ScreenProviders>
        </SafeAreaProvider>
      );
    };
    Navigation.registerComponent(name, () => ProvidedScreen);
  }

  // Android repeats this event when it recreates the activity in a live process.
  Navigation.events().registerAppLaunchedListener(() => {
    Navigation.setDefaultOptions(buildDefaultOptions(DARK_COLORS.background));
    Navigation.setRoot({root: buildStackLayout({name: 'Home'}, MAIN_STACK_ID)});
  });
};
