import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import type {Analysis, Report} from '../../../analysis/types';
import {AppText} from '../../../components/AppText';
import type {SkiaImageState} from '../../../components/photo/useSkiaImage';
import type {FilterSelection} from '../../../filters/types';
import {DARK_COLORS, FIXED_COLORS} from '../../../helpers/theme';
import {strings} from '../strings';
import type {ReportView} from '../useReportView';
import {ExposureCaption} from './ExposureCaption';
import {FilterChip} from './FilterChip';
import {Magnifier} from './Magnifier';
import {PhotoCanvas} from './PhotoCanvas';
import type {PhotoLayout} from './photoLayout';
import {PickedColor} from './PickedColor';
import {RegionLabel} from './RegionLabel';
import {getVisibleRegions} from './regions';
import {useEyedropper} from './useEyedropper';
import {useZoomGesture} from './useZoomGesture';
import {NO_ZOOM} from './zoom';

interface ReportPhotoProps {
  analysis: Analysis;
  report: Report;
  view: ReportView;
  photo: SkiaImageState;
  filter: FilterSelection | null;
  layout: PhotoLayout;
}

export const ReportPhoto = ({
  analysis,
  report,
  view,
  photo: {image, hasFailed},
  filter,
  layout,
}: ReportPhotoProps) => {
  const isColorTab = view.tab === 'color';
  const zoom = useSharedValue(NO_ZOOM);
  const zoomGesture = useZoomGesture(zoom, layout);
  const eyedropper = useEyedropper(isColorTab ? image : null, zoom, layout);
  const regions = getVisibleRegions(report, view);

  return (
    <View style={[styles.viewport, layout.viewport]}>
      <GestureDetector gesture={Gesture.Race(eyedropper.gesture, zoomGesture)}>
        <View
          accessible
          role="img"
          aria-label={strings.photo.label}
          style={StyleSheet.absoluteFill}>
          {image && (
            <PhotoCanvas
              image={image}
              filter={filter}
              regions={regions}
              isClippingVisible={
                view.tab === 'quality' && view.qualityOverlay === 'clipping'
              }
              frame={layout.frame}
              zoom={zoom}>
              {isColorTab && (
                <Magnifier
                  image={image}
                  layout={layout}
                  zoom={zoom}
                  touchPoint={eyedropper.touchPoint}
                />
              )}
            </PhotoCanvas>
          )}
        </View>
      </GestureDetector>
      {hasFailed && (
        <AppText style={styles.error}>{strings.photo.loadFailed}</AppText>
      )}
      {isColorTab && eyedropper.pickedColor ? (
        <PickedColor color={eyedropper.pickedColor} />
      ) : (
        <ExposureCaption exif={report.exif} isCentered={layout.frame.x >= 1} />
      )}
      {regions.map(
        ({label, box}, index) =>
          label !== undefined && (
            <RegionLabel
              key={index}
              label={label}
              box={box}
              layout={layout}
              zoom={zoom}
            />
          ),
      )}
      {analysis.filterId && (
        <FilterChip
          filterId={analysis.filterId}
          isFilterVisible={view.isFilterVisible}
          onPress={view.toggleFilter}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden', backgroundColor: FIXED_COLORS.black},
  error: {margin: 'auto', color: DARK_COLORS.textSecondary},
});
