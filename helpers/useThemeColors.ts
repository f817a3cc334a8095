import {useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';
import {selectAppearance} from '../store/settings';
import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './theme';

export const useThemeColors = (): ThemeColors => {
  const appearance = useAppSelector(selectAppearance);
  const systemAppearance = useColorScheme();
  const activeAppearance =
    appearance === 'auto' ? systemAppearance : appearance;
  return activeAppearance === 'light' ? LIGHT_COLORS : DARK_COLORS;
};
