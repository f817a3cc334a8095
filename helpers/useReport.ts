import {useEffect} from 'react';
import type {Report} from '../analysis/types';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectReport} from '../store/reports';
import {closeReport} from '../store/thunks/closeReport';
import {openReport} from '../store/thunks/openReport';

/** Keeps the report in memory while the caller is mounted. */
export const useReport = (analysisId: string): Report | undefined => {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(openReport(analysisId));
    return () => {
      dispatch(closeReport(analysisId));
    };
  }, [dispatch, analysisId]);

  return useAppSelector(state => selectReport(state, analysisId));
};
