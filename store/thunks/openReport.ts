import {readReport} from '../../storage/reports';
import {selectAnalysis} from '../history';
import {retainReport, selectReport, setLoadedReport} from '../reports';
import type {FallibleThunk} from '../types';

/**
 * Loads a report and keeps it current until closeReport. Calling it again after
 * a failure retries the load, and needs no second closeReport.
 */
export const openReport =
  (id: string): FallibleThunk =>
  (dispatch, getState, {runExclusive, services: {keyValueStore}}) => {
    dispatch(retainReport(id));
    return runExclusive(async () => {
      if (selectReport(getState(), id)) {
        return null;
      }
      const analysis = selectAnalysis(getState(), id);
      const report =
        analysis &&
        (await readReport(keyValueStore, analysis).catch(() => undefined));
      dispatch(setLoadedReport({id, report}));
      return report ? null : 'storageFailed';
    });
  };
