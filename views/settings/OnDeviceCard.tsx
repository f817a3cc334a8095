import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Logo} from '../../components/icons/Logo';
import {SPACING} from '../../helpers/theme';
import {strings} from './strings';

export const OnDeviceCard = () => (
  <Card accessible style={styles.card}>
    <Logo size={38} />
    <View style={styles.texts}>
      <AppText variant="bodyStrong">{strings.onDeviceTitle}</AppText>
      <AppText variant="caption" color="textSecondary">
        {strings.onDeviceMessage}
      </AppText>
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.lg},
  texts: {flex: 1},
});
