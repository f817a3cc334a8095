import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ThemeColors} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {Card} from '../Card';
import {SectionTitle} from './SectionTitle';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional title. */
export const RowGroup = ({title, children}: RowGroupProps) => {
  const styles = useThemedStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {paddingVertical: 0},
    divider: {borderTopWidth: 1, borderTopColor: colors.divider},
  });
