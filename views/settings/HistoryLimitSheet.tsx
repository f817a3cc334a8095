import {ErrorText} from '../../components/ErrorText';
import {Sheet, type SheetProps} from '../../components/Sheet';
import {commonStrings} from '../../components/strings';
import {useServices} from '../../helpers/services';
import {describePhotoLoss} from './describePhotoLoss';
import {HistoryLimitField} from './HistoryLimitField';
import {strings} from './strings';
import {type PendingRemoval, useHistoryLimitForm} from './useHistoryLimitForm';

interface HistoryLimitSheetProps {
  onClose(): void;
}

type SheetContent = Pick<SheetProps, 'title' | 'message' | 'buttons'>;

export const HistoryLimitSheet = ({onClose}: HistoryLimitSheetProps) => {
  const {haptics} = useServices();
  const form = useHistoryLimitForm(onClose);

  const confirmDeletion = () => {
    haptics.playTap();
    form.submitForm();
  };

  const editingContent: SheetContent = {
    title: strings.historyLimit,
    message: strings.limit.message,
    buttons: [
      {label: commonStrings.cancel, onPress: onClose},
      {
        label: strings.limit.save,
        variant: 'primary',
        isDisabled: form.isSubmitting,
        onPress: form.submitForm,
      },
    ],
  };
  const buildConfirmation = ({
    limit,
    analyses,
  }: PendingRemoval): SheetContent => ({
    title: strings.limit.formatConfirmation(analyses.length),
    message: [
      strings.limit.describeConsequence(limit),
      describePhotoLoss(analyses),
    ].join(' '),
    // Back takes Save's position, so that a double tap on Save deletes nothing.
    buttons: [
      {
        label: commonStrings.delete,
        variant: 'destructive',
        isDisabled: form.isSubmitting,
        onPress: confirmDeletion,
      },
      {
        label: strings.limit.back,
        isDisabled: form.isSubmitting,
        onPress: form.cancelRemoval,
      },
    ],
  });

  return (
    <Sheet
      {...(form.pendingRemoval
        ? buildConfirmation(form.pendingRemoval)
        : editingContent)}
      onDismiss={onClose}>
      {!form.pendingRemoval && (
        <HistoryLimitField
          text={form.text}
          isInvalid={form.isInvalid}
          onChangeText={form.changeText}
          onSubmit={form.submitForm}
        />
      )}
      {form.hasFailed && <ErrorText message={strings.limit.failed} />}
    </Sheet>
  );
};
