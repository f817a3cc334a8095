import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import {useIsScreenVisible} from '../../helpers/navigation';
import {useThemeColors} from '../../helpers/useThemeColors';
import {buildDefaultOptions} from './layouts';

interface NativeThemeProps {
  componentId: string;
}

/** Applies the theme to what the system draws: transitions and Android's navigation bar. */
export const NativeTheme = ({componentId}: NativeThemeProps) => {
  const {background} = useThemeColors();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (isVisible) {
      const options = buildDefaultOptions(background);
      Navigation.setDefaultOptions(options);
      Navigation.mergeOptions(componentId, {
        navigationBar: options.navigationBar,
      });
    }
  }, [componentId, background, isVisible]);

  return null;
};
