import {StyleSheet, Text, View} from 'react-native';
import {FIXED_COLORS} from '../../helpers/theme';
import {usePhoneInsets} from './usePhoneInsets';

export const StatusBar = () => (
  <View aria-hidden style={[styles.bar, {height: usePhoneInsets().top}]}>
    <Text style={styles.time}>9:41</Text>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    justifyContent: 'center',
    paddingLeft: 44,
    paddingTop: 3,
    pointerEvents: 'none',
  },
  time: {color: FIXED_COLORS.white, fontSize: 15, fontWeight: '600'},
});
