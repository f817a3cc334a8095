import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {ErrorText} from '../../components/ErrorText';
import {SPACING} from '../../helpers/theme';
import type {ErrorCode} from '../../services/AppError';
import {Scrim} from './Scrim';
import {strings} from './strings';

interface ShutterBarProps extends PropsWithChildren {
  leftButton: ReactNode;
  rightButton: ReactNode;
  /** Why the last capture failed. */
  errorCode: ErrorCode | null;
}

/** Keeps children centered above the home indicator, with or without side buttons. */
export const ShutterBar = ({
  leftButton,
  rightButton,
  errorCode,
  children,
}: ShutterBarProps) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <Scrim darkEdge="bottom" />
      {errorCode && (
        <Card style={styles.error}>
          <ErrorText
            message={
              errorCode === 'lowStorage'
                ? strings.lowStorage
                : strings.captureFailed
            }
          />
        </Card>
      )}
      <View style={styles.buttons}>
        <View style={styles.side}>{leftButton}</View>
        {children}
        <View style={styles.side}>{rightButton}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingTop: 2 * SPACING.xl,
    gap: SPACING.xl,
    pointerEvents: 'box-none',
  },
  error: {marginHorizontal: SPACING.lg},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xl},
  side: {flex: 1, alignItems: 'center'},
});
