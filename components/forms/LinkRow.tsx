import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {AppText} from '../AppText';
import {Icon} from '../icons/Icon';
import {Touchable} from '../Touchable';
import {Row} from './Row';

interface LinkRowProps {
  label: string;
  value?: string;
  onPress(): void;
}

/** A row that opens a screen or a sheet. */
export const LinkRow = ({label, value, onPress}: LinkRowProps) => {
  const colors = useThemeColors();
  const hasValue = value !== undefined;
  return (
    <Touchable
      label={hasValue ? `${label}, ${value}` : label}
      style={styles.link}
      onPress={() => onPress()}>
      <View style={styles.texts}>
        <Row label={label}>
          {hasValue && <AppText color="textSecondary">{value}</AppText>}
        </Row>
      </View>
      <Icon name="right" size={14} color={colors.textSecondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
