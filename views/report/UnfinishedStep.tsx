import {type Analysis, type Step, STEPS} from '../../analysis/types';
import {StatusMessage} from '../../components/StatusMessage';
import {useAppDispatch} from '../../store/hooks';
import {retryStep} from '../../store/thunks/retryStep';
import {strings} from './strings';

interface UnfinishedStepProps {
  analysis: Analysis;
  step: Step;
}

export const UnfinishedStep = ({
  analysis: {id, stepStatus},
  step,
}: UnfinishedStepProps) => {
  const dispatch = useAppDispatch();
  if (stepStatus[step] !== 'failed') {
    return <StatusMessage icon="loading" title={strings.step.running} />;
  }

  const areOthersDone = STEPS.every(
    otherStep => otherStep === step || stepStatus[otherStep] === 'done',
  );
  return (
    <StatusMessage
      icon="warning"
      title={strings.step.failed}
      message={
        areOthersDone ? strings.step.othersDone : strings.step.othersUnaffected
      }
      button={{
        label: strings.step.retry,
        icon: 'reload',
        onPress: () => dispatch(retryStep(id, step)),
      }}
    />
  );
};
