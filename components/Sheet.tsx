import {type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Modal from 'react-native-ui-lib/modal';
import {
  FIXED_COLORS,
  RADIUS,
  SPACING,
  type ThemeColors,
  TIMING,
} from '../helpers/theme';
import {useThemedStyles} from '../helpers/useThemedStyles';
import {AppText} from './AppText';
import {BottomBar} from './BottomBar';
import type {ButtonProps} from './Button';
import {ButtonRow} from './ButtonRow';
import {commonStrings} from './strings';
import {useIsDoubleTapOver} from './useIsDoubleTapOver';

export interface SheetProps {
  title: string;
  message?: string;
  children?: ReactNode;
  buttons: ButtonProps[];
  /** Called for a tap outside the sheet and for Android's back button. */
  onDismiss(): void;
}

const SLIDE_DISTANCE = 160;

/**
 * A modal bottom sheet that shows while it is mounted. iOS cannot present one
 * modal while it dismisses another, so change the props of a mounted Sheet
 * instead of replacing it with a second one.
 */
export const Sheet = ({
  title,
  message,
  children,
  buttons,
  onDismiss,
}: SheetProps) => {
  const styles = useThemedStyles(createStyles);
  // A destructive button can appear under the button that opened the sheet.
  const isDoubleTapOver = useIsDoubleTapOver();
  const guardedButtons = buttons.map(button =>
    button.variant === 'destructive' && !isDoubleTapOver
      ? {...button, isDisabled: true}
      : button,
  );

  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.value}));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.value) * SLIDE_DISTANCE}],
  }));

  useEffect(() => {
    progress.value = withTiming(1, TIMING);
  }, [progress]);

  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={commonStrings.dismiss}
      onBackgroundPress={() => onDismiss()}
      onRequestClose={() => onDismiss()}>
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.panel, panelStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="textSecondary">{message}</AppText>
            )}
            {children}
          </ScrollView>
          <BottomBar>
            <ButtonRow buttons={guardedButtons} />
          </BottomBar>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    scrim: {
      position: 'absolute',
      inset: 0,
      backgroundColor: FIXED_COLORS.scrim,
      pointerEvents: 'none',
    },
    container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
    panel: {
      maxHeight: '90%',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: {
      paddingTop: SPACING.xl,
      paddingBottom: SPACING.md,
      paddingHorizontal: SPACING.lg + SPACING.xs,
      gap: SPACING.sm,
    },
  });
