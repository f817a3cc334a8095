import {createContext, useContext} from 'react';
import {DARK_COLORS, type ThemeColors} from './theme';

export const ThemeContext = createContext(DARK_COLORS);

export const useThemeColors = (): ThemeColors => useContext(ThemeContext);
