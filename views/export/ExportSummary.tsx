import compact from 'lodash/compact';
import {StyleSheet, View} from 'react-native';
import {getFilterSelection} from '../../analysis/filterSelection';
import {formatDimensions} from '../../analysis/format/values';
import type {Analysis} from '../../analysis/types';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FilteredPhoto} from '../../components/photo/FilteredPhoto';
import {usePhotoImage} from '../../components/photo/usePhotoImage';
import type {ExportOptions} from '../../export/types';
import {getFilter} from '../../filters/catalog';
import {getSelectionMatrix} from '../../filters/filterMatrix';
import {
  type ColorRole,
  FIXED_COLORS,
  RADIUS,
  SPACING,
} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {selectReport} from '../../store/reports';
import {getLocationOutcome, type LocationOutcome} from './locationOutcome';
import {strings} from './strings';

interface ExportSummaryProps {
  analysis: Analysis;
  options: ExportOptions;
}

const THUMBNAIL_SIZE = 72;
const LOCATION_COLOR_ROLES: Record<LocationOutcome, ColorRole> = {
  stripped: 'success',
  included: 'warning',
  possible: 'warning',
  notFound: 'textSecondary',
};

export const ExportSummary = ({analysis, options}: ExportSummaryProps) => {
  const {image} = usePhotoImage(analysis.thumbnailUri);
  const exif = useAppSelector(
    state => selectReport(state, analysis.id)?.exif ?? null,
  );
  const locationOutcome = getLocationOutcome(exif, options.stripGps);
  const selection = options.applyFilter ? getFilterSelection(analysis) : null;
  const details = compact([
    strings.imageFormats[options.imageFormat],
    formatDimensions(analysis.displaySize),
    selection && getFilter(selection.filterId).name,
  ]);

  return (
    <Card accessible style={styles.card}>
      <View style={styles.thumbnail}>
        {image && (
          <FilteredPhoto
            image={image}
            colorMatrix={getSelectionMatrix(selection)}
            fit="cover"
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="headline">
          {strings.summaryTitles[options.reportFormat]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
        <AppText
          variant="caption"
          color={LOCATION_COLOR_ROLES[locationOutcome]}>
          {strings.location[locationOutcome]}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.black,
  },
  texts: {flex: 1},
});
