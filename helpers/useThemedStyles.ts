import {useMemo} from 'react';
import type {ThemeColors} from './theme';
import {useThemeColors} from './useThemeColors';

/** Declare createStyles at module level, so that it keeps its identity. */
export const useThemedStyles = <Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): Styles => {
  const colors = useThemeColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
