import {getFilter} from './catalog';
import {IDENTITY_MATRIX, interpolateMatrix, LUMA_WEIGHTS} from './colorMatrix';
import type {
  ColorMatrix,
  FilterId,
  FilterParams,
  FilterSelection,
} from './types';

export {MAX_INTENSITY} from './colorMatrix';

const NEUTRAL_PARAMS: FilterParams = {
  saturation: 1,
  redWeight: LUMA_WEIGHTS[0],
  greenWeight: LUMA_WEIGHTS[1],
  blueWeight: LUMA_WEIGHTS[2],
  gain: 1,
  redGain: 1,
  greenGain: 1,
  blueGain: 1,
  contrast: 1,
  offset: 0,
  redOffset: 0,
  greenOffset: 0,
  blueOffset: 0,
};

const MIDDLE_GREY = 0.5;
const ALPHA_ROW = [0, 0, 0, 1, 0];

/** Applies saturation, gain, contrast and offset, in that order. */
const buildChannelRow = (params: FilterParams, channelIndex: number) => {
  const {saturation, gain, contrast, offset} = params;
  const greyWeights = [params.redWeight, params.greenWeight, params.blueWeight];
  const gains = [params.redGain, params.greenGain, params.blueGain];
  const offsets = [params.redOffset, params.greenOffset, params.blueOffset];

  const scale = gain * gains[channelIndex] * contrast;
  const coefficients = greyWeights.map(
    (weight, index) =>
      scale *
      ((1 - saturation) * weight + (index === channelIndex ? saturation : 0)),
  );
  return [
    ...coefficients,
    0,
    MIDDLE_GREY * (1 - contrast) + offset + offsets[channelIndex],
  ];
};

/** Returns the filter's matrix at MAX_INTENSITY. */
export const getFilterMatrix = (filterId: FilterId): ColorMatrix => {
  const params = {...NEUTRAL_PARAMS, ...getFilter(filterId).params};
  return [
    ...buildChannelRow(params, 0),
    ...buildChannelRow(params, 1),
    ...buildChannelRow(params, 2),
    ...ALPHA_ROW,
  ];
};

export const getSelectionMatrix = (
  selection: FilterSelection | null,
): ColorMatrix =>
  selection === null
    ? IDENTITY_MATRIX
    : interpolateMatrix(
        getFilterMatrix(selection.filterId),
        selection.intensity,
      );
