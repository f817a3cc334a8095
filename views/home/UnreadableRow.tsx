import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {useThemeColors} from '../../helpers/useThemeColors';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import type {UnreadableRecord} from '../../store/history';
import {createRowStyles} from './rowStyles';
import {strings} from './strings';
import {SwipeableCard} from './SwipeableCard';

interface UnreadableRowProps {
  record: UnreadableRecord;
  onDelete(analysisId: string): void;
}

export const UnreadableRow = ({record, onDelete}: UnreadableRowProps) => {
  const {warning} = useThemeColors();
  const styles = useThemedStyles(createRowStyles);
  const {title, message} = strings.unreadable[record.reason];
  const requestDeletion = () => onDelete(record.id);

  return (
    <SwipeableCard
      label={`${title}. ${message}`}
      onPress={requestDeletion}
      onDelete={requestDeletion}>
      <View style={styles.thumbnail}>
        <Icon name="file-exclamation" size={28} color={warning} />
      </View>
      <View style={styles.texts}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </SwipeableCard>
  );
};
