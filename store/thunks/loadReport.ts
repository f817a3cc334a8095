import {readReport} from '../../storage/reports';
import {selectAnalysis} from '../history';
import {selectReport, setLoadedReport} from '../reports';
import type {FallibleThunk} from '../types';

/** Reads an open report that is not in memory yet. */
export const loadReport =
  (id: string): FallibleThunk =>
  (dispatch, getState, {runExclusive, services: {keyValueStore}}) =>
    runExclusive(async () => {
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
