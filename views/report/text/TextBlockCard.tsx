import noop from 'lodash/noop';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/icons/Icon';
import {Touchable} from '../../../components/Touchable';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {strings} from '../strings';

interface TextBlockCardProps {
  text: string;
  blockNumber: number;
  isHighlighted: boolean;
  onPress(): void;
  onCopy(): void;
}

export const TextBlockCard = ({
  text,
  blockNumber,
  isHighlighted,
  onPress,
  onCopy,
}: TextBlockCardProps) => {
  const {accent, surface} = useThemeColors();
  return (
    <Card
      style={[styles.card, {borderColor: isHighlighted ? accent : surface}]}>
      <Touchable
        label={text}
        accessibilityHint={strings.highlightHint}
        aria-selected={isHighlighted}
        style={styles.text}
        onPress={onPress}
        // Without a handler, the long press that selects text also counts as a press.
        onLongPress={noop}>
        <AppText selectable>{text}</AppText>
      </Touchable>
      <Touchable
        label={strings.text.formatCopyBlock(blockNumber)}
        style={styles.copyButton}
        onPress={onCopy}>
        <Icon name="copy" size={20} color={accent} />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: 0,
    borderWidth: 2,
  },
  text: {flex: 1, padding: 14, paddingRight: 0},
  copyButton: {padding: 14},
});
