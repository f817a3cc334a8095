import {StyleSheet, View} from 'react-native';
import {formatExposureSummary} from '../../../analysis/format/values';
import type {ExifData} from '../../../analysis/metadata/types';
import {AppText} from '../../../components/AppText';
import {useServices} from '../../../helpers/services';
import {FIXED_COLORS, SPACING} from '../../../helpers/theme';

interface ExposureCaptionProps {
  exif: ExifData | null;
  /** For a photo that is narrower than the screen. */
  isCentered: boolean;
}

export const ExposureCaption = ({exif, isCentered}: ExposureCaptionProps) => {
  const {LinearGradient} = useServices();
  const summary = exif && formatExposureSummary(exif);
  if (!summary) {
    return null;
  }
  return (
    <View style={styles.caption}>
      <LinearGradient
        colors={[FIXED_COLORS.transparent, FIXED_COLORS.scrim]}
        start={{x: 0, y: 0}}
        end={{x: 0, y: 0.7}}
        style={StyleSheet.absoluteFill}
      />
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.3}
        style={[styles.text, isCentered && styles.centeredText]}>
        {summary}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
  text: {color: FIXED_COLORS.white},
  centeredText: {textAlign: 'center'},
});
