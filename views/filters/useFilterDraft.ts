import {useCallback, useState} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {
  IDENTITY_MATRIX,
  interpolateMatrix,
  MAX_INTENSITY,
} from '../../filters/colorMatrix';
import {getFilterMatrix} from '../../filters/filterMatrix';
import type {FilterId, FilterSelection} from '../../filters/types';

const getFullMatrix = (filterId: FilterId | null) =>
  filterId ? getFilterMatrix(filterId) : IDENTITY_MATRIX;

/** The unsaved filter choice. Its intensity and matrix change without a render. */
export const useFilterDraft = (initialSelection: FilterSelection | null) => {
  const [filterId, setFilterId] = useState(initialSelection?.filterId ?? null);
  const intensity = useSharedValue(
    initialSelection?.intensity ?? MAX_INTENSITY,
  );
  // A shared value, so that a new filter and its intensity arrive in one frame.
  const fullMatrix = useSharedValue(getFullMatrix(filterId));
  const colorMatrix = useDerivedValue(() =>
    interpolateMatrix(fullMatrix.value, intensity.value),
  );

  const selectFilter = useCallback(
    (nextFilterId: FilterId | null) => {
      if (nextFilterId !== filterId) {
        setFilterId(nextFilterId);
        fullMatrix.value = getFullMatrix(nextFilterId);
        intensity.value = MAX_INTENSITY;
      }
    },
    [filterId, fullMatrix, intensity],
  );

  const getSelection = (): FilterSelection | null =>
    filterId && {filterId, intensity: intensity.value};

  return {filterId, intensity, colorMatrix, selectFilter, getSelection};
};
