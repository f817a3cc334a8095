import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStrings} from '../../components/strings';
import {useNavigator} from '../../helpers/navigation';
import {SPACING} from '../../helpers/theme';
import {CameraButton} from './CameraButton';
import {Scrim} from './Scrim';

/** The Close button, with children at the opposite edge. */
export const CameraTopBar = ({children}: PropsWithChildren) => {
  const {closeScreen} = useNavigator();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  return (
    <View style={[styles.bar, {paddingTop}]}>
      <Scrim darkEdge="top" />
      <CameraButton
        label={commonStrings.close}
        icon="close"
        onPress={closeScreen}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
    pointerEvents: 'box-none',
  },
});
