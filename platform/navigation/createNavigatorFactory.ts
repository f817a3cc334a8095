import {Navigation} from 'react-native-navigation';
import type {
  NavigationButtonId,
  Navigator,
  ScreenName,
} from '../../services/Navigator';
import {SCREENS} from '../../views/screens';
import {createCommandQueue} from './commandQueue';
import {buildScreenLayout, buildStackLayout, MAIN_STACK_ID} from './layouts';

const HARDWARE_BACK_BUTTON_ID = 'RNN.hardwareBackButton';

const isModal = (name: ScreenName) => SCREENS[name].presentation === 'modal';

type CreateNavigator = (componentId: string, name: ScreenName) => Navigator;

export const createNavigatorFactory = (): CreateNavigator => {
  const events = Navigation.events();
  const enqueueCommand = createCommandQueue();

  const visibilityListeners = new Set<() => void>();
  const visibleComponentIds = new Set<string>();
  events.registerComponentDidAppearListener(({componentId}) => {
    visibleComponentIds.add(componentId);
    visibilityListeners.forEach(listener => listener());
  });
  events.registerComponentDidDisappearListener(({componentId}) => {
    visibleComponentIds.delete(componentId);
    visibilityListeners.forEach(listener => listener());
  });

  return (componentId, name) => ({
    openScreen: route =>
      enqueueCommand(() =>
        isModal(route.name)
          ? Navigation.showModal(buildStackLayout(route))
          : Navigation.push(componentId, buildScreenLayout(route)),
      ),
    replaceScreen: route =>
      enqueueCommand(() =>
        Navigation.setStackRoot(MAIN_STACK_ID, [
          buildScreenLayout({name: 'Home'}),
          buildScreenLayout(route),
        ]),
      ),
    closeScreen: () =>
      enqueueCommand(() =>
        isModal(name)
          ? Navigation.dismissModal(componentId)
          : Navigation.pop(componentId),
      ),
    addButtonListener: listener => {
      const subscription = events.registerNavigationButtonPressedListener(
        event => {
          if (event.componentId === componentId) {
            listener(
              event.buttonId === HARDWARE_BACK_BUTTON_ID
                ? 'back'
                : (event.buttonId as NavigationButtonId),
            );
          }
        },
      );
      return () => subscription.remove();
    },
    isVisible: () => visibleComponentIds.has(componentId),
    addVisibilityListener: listener => {
      visibilityListeners.add(listener);
      return () => visibilityListeners.delete(listener);
    },
  });
};
