import {StyleSheet, View} from 'react-native';
import type {Property} from '../../analysis/format/properties';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CopyTarget} from '../../components/CopyTarget';
import {commonStrings} from '../../components/strings';
import {SPACING, TYPOGRAPHY} from '../../helpers/theme';

interface PropertyTilesProps {
  properties: Property[];
}

export const PropertyTiles = ({properties}: PropertyTilesProps) => (
  <View style={styles.row}>
    {properties.map(({label, value}) => (
      <View key={label} style={styles.cell}>
        <CopyTarget label={label} value={value}>
          <Card style={styles.tile}>
            {value === null ? (
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.missingValue}>
                {commonStrings.notAvailable}
              </AppText>
            ) : (
              <AppText variant="figure">{value}</AppText>
            )}
            <AppText variant="label" color="textSecondary">
              {label}
            </AppText>
          </Card>
        </CopyTarget>
      </View>
    ))}
  </View>
);

// Three equal columns, which wrap when a value needs more than its third.
const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {flexGrow: 1, minWidth: '33%', padding: SPACING.xs},
  tile: {padding: 14, paddingRight: SPACING.xs},
  missingValue: {lineHeight: TYPOGRAPHY.figure.lineHeight},
});
