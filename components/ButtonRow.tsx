import {StyleSheet, View} from 'react-native';
import {SPACING} from '../helpers/theme';
import {Button, type ButtonProps} from './Button';

interface ButtonRowProps {
  buttons: ButtonProps[];
}

/** Buttons of equal width, which stack when their labels don't fit side by side. */
export const ButtonRow = ({buttons}: ButtonRowProps) => (
  <View style={styles.row}>
    {buttons.map(button => (
      <View key={button.label} style={styles.cell}>
        <Button {...button} />
      </View>
    ))}
  </View>
);

const HALF_GAP = SPACING.md / 2;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: HALF_GAP},
});
