import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorSwatch} from '../../../analysis/color/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SpacedRow} from '../../../components/SpacedRow';
import {SPACING} from '../../../helpers/theme';
import {LinkButton} from '../LinkButton';
import {strings} from '../strings';
import {PaletteFormatSheet} from './PaletteFormatSheet';
import {Swatch} from './Swatch';

interface PaletteCardProps {
  swatches: ColorSwatch[];
}

export const PaletteCard = ({swatches}: PaletteCardProps) => {
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  return (
    <Card style={styles.card}>
      <SpacedRow>
        <AppText variant="bodyStrong" role="heading">
          {strings.color.palette}
        </AppText>
        <LinkButton
          label={strings.color.copyPalette}
          onPress={() => setIsChoosingFormat(true)}
        />
      </SpacedRow>
      <View style={styles.grid}>
        {swatches.map(swatch => (
          <Swatch key={swatch.rank} swatch={swatch} />
        ))}
      </View>
      {isChoosingFormat && (
        <PaletteFormatSheet
          swatches={swatches}
          onClose={() => setIsChoosingFormat(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xs},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
});
