import {useContext} from 'react';
import {useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {selectAppearance} from '../store/settings';
import {AppearanceOverrideContext} from './appearanceOverride';
import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './theme';

export const useThemeColors = (): ThemeColors => {
  const override = useContext(AppearanceOverrideContext);
  const setting = useAppSelector(selectAppearance);
  const appearance = override ?? setting;
  const systemAppearance = useColorScheme();
  const activeAppearance =
    appearance === 'auto' ? systemAppearance : appearance;
  return activeAppearance === 'light' ? LIGHT_COLORS : DARK_COLORS;
};
