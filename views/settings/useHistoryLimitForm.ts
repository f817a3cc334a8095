import {useFormik} from 'formik';
import {useState} from 'react';
import {object} from 'yup';
import {selectAnalysesBeyondLimit} from '../../store/history';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {historyLimitSchema} from '../../store/settingsSchema';
import {changeHistoryLimit} from '../../store/thunks/changeHistoryLimit';

const validationSchema = object({limit: historyLimitSchema});

/** A limit that removes analyses is saved only by a second, confirming submit. */
export const useHistoryLimitForm = (onSaved: () => void) => {
  const dispatch = useAppDispatch();
  const {historyLimit} = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  const formik = useFormik({
    initialValues: {limit: String(historyLimit)},
    validationSchema,
    onSubmit: async ({limit}) => {
      if (removedAnalyses.length > 0 && !isConfirming) {
        setIsConfirming(true);
        return;
      }
      const errorCode = await dispatch(
        changeHistoryLimit(historyLimitSchema.cast(limit)),
      );
      setHasFailed(errorCode !== null);
      if (!errorCode) {
        onSaved();
      }
    },
  });

  const text = formik.values.limit;
  const limit: number = historyLimitSchema.isValidSync(text)
    ? historyLimitSchema.cast(text)
    : historyLimit;
  const removedAnalyses = useAppSelector(state =>
    selectAnalysesBeyondLimit(state, limit),
  );

  return {
    text,
    limit,
    removedAnalyses,
    isInvalid: formik.submitCount > 0 && !formik.isValid,
    isSubmitting: formik.isSubmitting,
    isConfirming,
    hasFailed,
    changeText: formik.handleChange('limit'),
    submitForm: formik.submitForm,
    cancelConfirmation: () => setIsConfirming(false),
  };
};
