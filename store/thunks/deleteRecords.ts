import type {ErrorCode} from '../../services/AppError';
import type {FallibleThunk} from '../types';
import {deleteAnalysis} from './deleteAnalysis';

/** Deletes as many of records as it can, and resolves to the first failure. */
export const deleteRecords =
  (records: {id: string}[]): FallibleThunk =>
  async dispatch => {
    let firstErrorCode: ErrorCode | null = null;
    for (const {id} of records) {
      const errorCode = await dispatch(deleteAnalysis(id));
      firstErrorCode ??= errorCode;
    }
    return firstErrorCode;
  };
