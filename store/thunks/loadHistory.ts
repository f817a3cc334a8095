import orderBy from 'lodash/orderBy';
import {readSummaries} from '../../storage/summaries';
import {
  selectAnalyses,
  selectAnalysis,
  setHistory,
  setHistoryStatus,
} from '../history';
import type {FallibleThunk} from '../types';
import {resumeAnalyses} from './resumeAnalyses';

/** Loads the summaries, and starts to resume the interrupted analyses. */
export const loadHistory =
  (): FallibleThunk =>
  (dispatch, getState, {runExclusive, services}) => {
    dispatch(setHistoryStatus('loading'));
    return runExclusive(async () => {
      const stored = await readSummaries(services).catch(() => null);
      if (!stored) {
        dispatch(setHistoryStatus('failed'));
        return 'storageFailed';
      }
      // A record that is already in memory is current there, and may be running.
      const state = getState();
      const isUnloaded = ({id}: {id: string}) => !selectAnalysis(state, id);
      const analyses = orderBy(
        [...selectAnalyses(state), ...stored.analyses.filter(isUnloaded)],
        'createdAt',
        'desc',
      );
      const unreadableRecords = stored.unreadableRecords.filter(isUnloaded);
      dispatch(setHistory({analyses, unreadableRecords}));
      const runningAnalyses = analyses.filter(
        ({status}) => status === 'running',
      );
      dispatch(resumeAnalyses(runningAnalyses.filter(isUnloaded)));
      return null;
    });
  };
