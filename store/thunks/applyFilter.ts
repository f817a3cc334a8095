import {MAX_INTENSITY} from '../../filters/filterMatrix';
import type {FilterSelection} from '../../filters/types';
import type {FallibleThunk} from '../types';
import {saveRecordUpdate} from './saveRecordUpdate';
import {trackEvent} from './trackEvent';

/** Saves the filter choice. A selection of null clears it. */
export const applyFilter =
  (id: string, selection: FilterSelection | null): FallibleThunk =>
  async dispatch => {
    const changes = {
      filterId: selection?.filterId ?? null,
      filterIntensity: selection?.intensity ?? MAX_INTENSITY,
    };
    const errorCode = await dispatch(saveRecordUpdate({id, changes}));
    if (selection && !errorCode) {
      dispatch(trackEvent('filterApplied', {filterId: selection.filterId}));
    }
    return errorCode;
  };
