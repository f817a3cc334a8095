import {type PropsWithChildren, useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_HEIGHT, RADIUS, SPACING} from '../helpers/theme';
import {ToastContext} from '../helpers/toast';
import {useThemeColors} from '../helpers/useThemeColors';
import {AppText} from './AppText';
import {Icon} from './icons/Icon';

const TOAST_DURATION_MS = 2500;
const BOTTOM_BAR_CLEARANCE = 92;

export const ToastProvider = ({children}: PropsWithChildren) => {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  // An object, so that a repeated message restarts the timer.
  const [toast, setToast] = useState<{message: string} | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({message});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.toast,
            {
              bottom: insets.bottom + BOTTOM_BAR_CLEARANCE,
              backgroundColor: colors.textPrimary,
            },
          ]}>
          <Icon name="check" size={16} color={colors.background} />
          <AppText variant="bodyStrong" color="background" numberOfLines={2}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '90%',
    minHeight: MIN_HEIGHT.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
});
