import type {SkImage} from '@shopify/react-native-skia';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {BottomBar} from '../../components/BottomBar';
import {ButtonRow} from '../../components/ButtonRow';
import {ErrorText} from '../../components/ErrorText';
import {FilteredPhoto} from '../../components/photo/FilteredPhoto';
import {getFilter} from '../../filters/catalog';
import type {FilterSelection} from '../../filters/types';
import {useNavigator} from '../../helpers/navigation';
import {FIXED_COLORS, SPACING} from '../../helpers/theme';
import type {ErrorCode} from '../../services/AppError';
import {useAppDispatch} from '../../store/hooks';
import {applyFilter} from '../../store/thunks/applyFilter';
import {FilterStrip} from './FilterStrip';
import {IntensitySlider} from './IntensitySlider';
import {LiveHistogram} from './LiveHistogram';
import {strings} from './strings';
import {useFilterDraft} from './useFilterDraft';

interface FilterEditorProps {
  analysisId: string;
  appliedSelection: FilterSelection | null;
  photo: SkImage;
  /** photo at 256 px, which is small enough to filter on the JS thread. */
  thumbnail: SkImage;
}

const MIN_PREVIEW_HEIGHT = 120;

export const FilterEditor = ({
  analysisId,
  appliedSelection,
  photo,
  thumbnail,
}: FilterEditorProps) => {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const {filterId, intensity, colorMatrix, selectFilter, getSelection} =
    useFilterDraft(appliedSelection);
  const [isSaving, setIsSaving] = useState(false);
  const [saveErrorCode, setSaveErrorCode] = useState<ErrorCode | null>(null);

  const saveSelection = async () => {
    setIsSaving(true);
    setSaveErrorCode(null);
    const errorCode = await dispatch(applyFilter(analysisId, getSelection()));
    if (errorCode) {
      setIsSaving(false);
      setSaveErrorCode(errorCode);
    } else if (navigator.isVisible()) {
      navigator.closeScreen();
    }
  };

  const previewLabel = filterId
    ? strings.describePreview(getFilter(filterId).name)
    : strings.originalPreview;

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View
          accessible
          role="img"
          aria-label={previewLabel}
          style={styles.preview}>
          <FilteredPhoto
            image={photo}
            colorMatrix={colorMatrix}
            fit="contain"
          />
        </View>
        <View style={styles.controls}>
          <LiveHistogram image={thumbnail} colorMatrix={colorMatrix} />
          <IntensitySlider intensity={intensity} isDisabled={!filterId} />
        </View>
        <FilterStrip
          image={thumbnail}
          selectedId={filterId}
          onSelect={selectFilter}
        />
      </ScrollView>
      <BottomBar>
        {saveErrorCode && (
          <ErrorText
            message={
              saveErrorCode === 'lowStorage'
                ? strings.lowStorage
                : strings.saveFailed
            }
          />
        )}
        <ButtonRow
          buttons={[
            {
              label: strings.reset,
              isDisabled: !filterId,
              onPress: () => selectFilter(null),
            },
            {
              label: strings.apply,
              variant: 'primary',
              isDisabled: isSaving || (!filterId && !appliedSelection),
              onPress: saveSelection,
            },
          ]}
        />
      </BottomBar>
    </>
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  preview: {
    flexGrow: 1,
    minHeight: MIN_PREVIEW_HEIGHT,
    backgroundColor: FIXED_COLORS.black,
  },
  controls: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.xs,
  },
});
