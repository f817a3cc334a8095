import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../helpers/theme';
import {Button, type ButtonProps} from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

// On a narrower phone, two buttons fit side by side only without icons.
const MIN_WIDTH_FOR_ICONS = 375;

/** Buttons of equal width, which stack when their labels don't fit side by side. */
export const ButtonRow = ({buttons}: ButtonRowProps) => {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.label} style={styles.cell}>
          <Button {...button} icon={hasIcons ? button.icon : undefined} />
        </View>
      ))}
    </View>
  );
};

const HALF_GAP = SPACING.md / 2;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: HALF_GAP},
});
