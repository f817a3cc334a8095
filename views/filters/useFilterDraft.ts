import {useCallback, useMemo, useState} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {IDENTITY_MATRIX, interpolateMatrix} from '../../filters/colorMatrix';
import {getFilterMatrix, MAX_INTENSITY} from '../../filters/filterMatrix';
import type {FilterId, FilterSelection} from '../../filters/types';

/** The unsaved filter choice. Its intensity and matrix change without a render. */
export const useFilterDraft = (initialSelection: FilterSelection | null) => {
  const [filterId, setFilterId] = useState(initialSelection?.filterId ?? null);
  const intensity = useSharedValue(
    initialSelection?.intensity ?? MAX_INTENSITY,
  );

  const fullIntensityMatrix = useMemo(
    () => (filterId ? getFilterMatrix(filterId) : IDENTITY_MATRIX),
    [filterId],
  );
  const colorMatrix = useDerivedValue(() =>
    interpolateMatrix(fullIntensityMatrix, intensity.value),
  );

  const selectFilter = useCallback(
    (nextFilterId: FilterId | null) => {
      if (nextFilterId !== filterId) {
        setFilterId(nextFilterId);
        intensity.value = MAX_INTENSITY;
      }
    },
    [filterId, intensity],
  );

  const getSelection = (): FilterSelection | null =>
    filterId && {filterId, intensity: intensity.value};

  return {filterId, intensity, colorMatrix, selectFilter, getSelection};
};
