import type {Step} from '../../analysis/types';
import {
  applyForegroundTimeout,
  isInBackground,
  waitForForeground,
} from '../foreground';
import {selectAnalysis} from '../history';
import {
  createFailureUpdate,
  type RecordUpdate,
  updateRecord,
} from '../recordActions';
import {createStepRunners, type StepResult} from '../stepRunners';
import type {AppThunk} from '../types';
import {saveRecordUpdate} from './saveRecordUpdate';

const STEP_TIMEOUT_MS = 60_000;

/** A result of null is a failed step. */
const saveStepResult =
  (
    id: string,
    step: Step,
    result: StepResult | null,
    signal: AbortSignal,
  ): AppThunk =>
  async dispatch => {
    const failureUpdate = createFailureUpdate(id, [step]);
    const update: RecordUpdate = result
      ? {
          id,
          changes: {...result.summaryFields, stepStatus: {[step]: 'done'}},
          reportFields: result.reportFields,
        }
      : failureUpdate;
    const errorCode = await dispatch(saveRecordUpdate(update, signal));
    if (errorCode) {
      dispatch(updateRecord(failureUpdate));
    }
  };

/** Runs steps concurrently and saves each as it ends. Never rejects. */
export const runAnalysis =
  (id: string, steps: readonly Step[]): AppThunk =>
  (dispatch, getState, {runTask, services}) =>
    runTask(id, async signal => {
      const analysis = selectAnalysis(getState(), id);
      if (!analysis) {
        return;
      }
      const runners = createStepRunners(services, analysis, signal);

      const runStep = async (step: Step) => {
        const result = await applyForegroundTimeout(
          runners[step](),
          STEP_TIMEOUT_MS,
          signal,
        ).catch(() => null);
        // The system can refuse work in the background that succeeds on return.
        const shouldRunAgain = result === null && isInBackground();
        if (shouldRunAgain && !signal.aborted) {
          await waitForForeground(signal);
        }
        if (signal.aborted) {
          return;
        }
        await dispatch(
          shouldRunAgain
            ? runAnalysis(id, [step])
            : saveStepResult(id, step, result, signal),
        );
      };
      await Promise.all(steps.map(runStep));
    });
