import {
  type Analysis,
  type AnalysisStatus,
  type Step,
  STEPS,
  type StepStatus,
} from '../analysis/types';

type StepStatuses = Analysis['stepStatus'];

type MutableField =
  | 'filterId'
  | 'filterIntensity'
  | 'resumeCount'
  | 'sharpnessGrade'
  | 'topLabel';

/** Names only what changes, so that concurrent steps don't overwrite each other. */
export interface AnalysisChanges extends Partial<Pick<Analysis, MutableField>> {
  stepStatus?: Partial<StepStatuses>;
}

export const createStepStatuses = <Name extends Step>(
  steps: readonly Name[],
  status: StepStatus,
) =>
  Object.fromEntries(steps.map(step => [step, status])) as Record<
    Name,
    StepStatus
  >;

export const getUnfinishedSteps = (stepStatus: StepStatuses) =>
  STEPS.filter(step => ['pending', 'running'].includes(stepStatus[step]));

const getAnalysisStatus = (stepStatus: StepStatuses): AnalysisStatus => {
  if (getUnfinishedSteps(stepStatus).length > 0) {
    return 'running';
  }
  return Object.values(stepStatus).includes('failed') ? 'partial' : 'complete';
};

export const applyChanges = (
  analysis: Analysis,
  changes: AnalysisChanges,
): Analysis => {
  const stepStatus = {...analysis.stepStatus, ...changes.stepStatus};
  const status = getAnalysisStatus(stepStatus);
  return {...analysis, ...changes, stepStatus, status};
};
