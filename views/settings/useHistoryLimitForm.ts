import {useFormik} from 'formik';
import {useState} from 'react';
import {object} from 'yup';
import type {Analysis} from '../../analysis/types';
import {selectAnalysesBeyondLimit} from '../../store/history';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {historyLimitSchema} from '../../store/settingsSchema';
import {changeHistoryLimit} from '../../store/thunks/changeHistoryLimit';

export interface PendingRemoval {
  limit: number;
  analyses: Analysis[];
}

const validationSchema = object({limit: historyLimitSchema});

/** A limit that removes analyses is saved only by a second, confirming submit. */
export const useHistoryLimitForm = (onSaved: () => void) => {
  const {dispatch, getState} = useAppStore();
  const {historyLimit} = useAppSelector(selectSettings);
  const [pendingRemoval, setPendingRemoval] = useState<PendingRemoval | null>(
    null,
  );
  const [hasFailed, setHasFailed] = useState(false);

  const formik = useFormik({
    initialValues: {limit: String(historyLimit)},
    validationSchema,
    onSubmit: async values => {
      const limit = historyLimitSchema.cast(values.limit);
      const analyses = selectAnalysesBeyondLimit(getState(), limit);
      setHasFailed(false);
      if (analyses.length > 0 && !pendingRemoval) {
        setPendingRemoval({limit, analyses});
        return;
      }
      const errorCode = await dispatch(changeHistoryLimit(limit));
      if (errorCode) {
        setHasFailed(true);
      } else {
        onSaved();
      }
    },
  });

  return {
    text: formik.values.limit,
    isInvalid: formik.submitCount > 0 && !formik.isValid,
    isSubmitting: formik.isSubmitting,
    pendingRemoval,
    hasFailed,
    changeText: formik.handleChange('limit'),
    submitForm: formik.submitForm,
    cancelRemoval: () => setPendingRemoval(null),
  };
};
