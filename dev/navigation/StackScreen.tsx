import {useEffect, useMemo, type CSSProperties} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type {AnalysisScreenProps} from '../../services/Navigator';
import type {Services} from '../../services/Services';
import type {AppStore} from '../../store/createStore';
import {ScreenProviders} from '../../views/ScreenProviders';
import {SCREENS} from '../../views/screens';
import type {StackEntry} from './createStack';
import {TopBar} from './TopBar';
import {usePhoneInsets} from './usePhoneInsets';

interface StackScreenProps {
  entry: StackEntry;
  isVisible: boolean;
  services: Services;
  store: AppStore;
}

const VISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
// Unlike `display: none`, this keeps the layout and the scroll positions.
const COVERED_STYLE: CSSProperties = {...VISIBLE_STYLE, visibility: 'hidden'};

const pressSystemBack = ({route, navigator, pressButton}: StackEntry) => {
  if (SCREENS[route.name].interceptsBack) {
    pressButton('back');
  } else if (route.name !== 'Home') {
    navigator.closeScreen();
  }
};

export const StackScreen = ({
  entry,
  isVisible,
  services,
  store,
}: StackScreenProps) => {
  const {route, navigator, pressButton} = entry;
  const {component: Screen, topBar, interceptsBack} = SCREENS[route.name];
  const hasBackArrow = route.name !== 'Home' && !interceptsBack;
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const phoneInsets = usePhoneInsets();
  const insets = useMemo(
    () => (topBar ? {...phoneInsets, top: 0} : phoneInsets),
    [topBar, phoneInsets],
  );

  useEffect(() => {
    const handleKeyUp = ({key}: KeyboardEvent) => {
      if (isVisible && key === 'Escape') {
        pressSystemBack(entry);
      }
    };
    // An open Modal stops this event before it reaches the window.
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  }, [entry, isVisible]);

  return (
    <main
      aria-label={route.name}
      aria-hidden={!isVisible}
      style={isVisible ? VISIBLE_STYLE : COVERED_STYLE}>
      {topBar && (
        <TopBar
          {...topBar}
          onBack={hasBackArrow ? navigator.closeScreen : undefined}
          onAction={pressButton}
        />
      )}
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>
          <ScreenProviders
            services={services}
            store={store}
            navigator={navigator}>
            <Screen {...(route.props as AnalysisScreenProps)} />
          </ScreenProviders>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </main>
  );
};
