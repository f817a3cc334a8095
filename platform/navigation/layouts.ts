import type {
  Layout,
  Options,
  OptionsTopBarButton,
} from 'react-native-navigation';
import {OptionsModalPresentationStyle} from 'react-native-navigation';
import {FIXED_COLORS, TYPOGRAPHY} from '../../helpers/theme';
import type {Route} from '../../services/Navigator';
import {
  type ScreenDefinition,
  SCREENS,
  type TopBarAction,
} from '../../views/screens';

export const MAIN_STACK_ID = 'mainStack';

const {black, white} = FIXED_COLORS;

/** background is the theme's, and shows until a screen has drawn itself. */
export const buildDefaultOptions = (background: string): Options => ({
  layout: {
    orientation: ['portrait'],
    backgroundColor: black,
    componentBackgroundColor: background,
  },
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  statusBar: {style: 'light', backgroundColor: black},
  navigationBar: {backgroundColor: background},
  topBar: {
    background: {color: black},
    noBorder: true,
    elevation: 0,
    title: {
      color: white,
      alignment: 'center',
      fontSize: TYPOGRAPHY.headline.fontSize,
      fontWeight: TYPOGRAPHY.headline.fontWeight,
    },
    backButton: {
      color: white,
      showTitle: false,
      hideSharedBackground: true,
      testID: 'topBar.back',
    },
  },
});

const buildButton = ({id, label, icon}: TopBarAction): OptionsTopBarButton => ({
  id,
  icon,
  color: white,
  hideSharedBackground: true,
  accessibilityLabel: label,
  testID: `topBar.${id}`,
});

const buildOptions = ({topBar, interceptsBack}: ScreenDefinition): Options => {
  if (!topBar) {
    return {
      topBar: {visible: false},
      navigationBar: {backgroundColor: black},
      statusBar: {
        drawBehind: true,
        translucent: true,
        backgroundColor: FIXED_COLORS.transparent,
      },
    };
  }
  const {title, leftAction, rightAction} = topBar;
  return {
    popGesture: !interceptsBack,
    hardwareBackButton: {popStackOnPress: !interceptsBack},
    topBar: {
      title: {text: title},
      ...(leftAction && {leftButtons: [buildButton(leftAction)]}),
      ...(rightAction && {rightButtons: [buildButton(rightAction)]}),
      ...(interceptsBack && {backButton: {visible: false}}),
    },
  };
};

export const buildScreenLayout = ({name, props}: Route): Layout => ({
  component: {name, passProps: props, options: buildOptions(SCREENS[name])},
});

/** A screen needs a stack around it to have a top bar. */
export const buildStackLayout = (route: Route, id?: string): Layout => ({
  stack: {id, children: [buildScreenLayout(route)]},
});
