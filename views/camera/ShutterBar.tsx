import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {ErrorText} from '../../components/ErrorText';
import {SPACING} from '../../helpers/theme';
import {Scrim} from './Scrim';

interface ShutterBarProps extends PropsWithChildren {
  leftButton: ReactNode;
  rightButton: ReactNode;
  errorMessage: string | null;
}

/** Keeps children centered above the home indicator, with or without side buttons. */
export const ShutterBar = ({
  leftButton,
  rightButton,
  errorMessage,
  children,
}: ShutterBarProps) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <Scrim darkEdge="bottom" />
      {errorMessage !== null && (
        <Card style={styles.error}>
          <ErrorText message={errorMessage} />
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
  },
  error: {marginHorizontal: SPACING.lg},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xl},
  side: {flex: 1, alignItems: 'center'},
});
