import {useFormik} from 'formik';
import {useEffect, useRef, useState} from 'react';
import type {Analysis} from '../../analysis/types';
import {getDefaultExportOptions} from '../../export/defaultOptions';
import type {ExportOptions} from '../../export/types';
import type {ErrorCode} from '../../services/AppError';
import {selectExportJob} from '../../store/exportJob';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {exportAnalysis} from '../../store/thunks/exportAnalysis';
import type {ExportDestination} from '../../store/thunks/runExport';
import {strings} from './strings';
import {useForegroundToast} from './useForegroundToast';

export const useExportForm = (analysis: Analysis) => {
  const dispatch = useAppDispatch();
  const showToast = useForegroundToast();
  const job = useAppSelector(selectExportJob);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // Refs, because both taps of a double tap can arrive before the next render.
  const destinationRef = useRef<ExportDestination>('share');
  const isSubmittingRef = useRef(false);

  // A closed screen can show neither a share sheet nor an error.
  const [closeController] = useState(() => new AbortController());
  useEffect(() => () => closeController.abort(), [closeController]);

  const formik = useFormik<ExportOptions>({
    initialValues: getDefaultExportOptions(analysis),
    validateOnChange: false,
    onSubmit: async options => {
      const destination = destinationRef.current;
      const nextErrorCode = await dispatch(
        exportAnalysis({
          analysisId: analysis.id,
          options,
          destination,
          signal: closeController.signal,
        }),
      );
      setErrorCode(nextErrorCode);
      if (!nextErrorCode) {
        showToast(strings.successes[destination]);
      }
    },
  });

  // A job outlives the screen, so it can be building before this form submits.
  const buildingStage =
    job?.analysisId === analysis.id && job.state === 'building'
      ? job.stage
      : null;
  const isExporting = formik.isSubmitting || buildingStage !== null;

  const changeOptions = (changes: Partial<ExportOptions>) => {
    // The summary must keep describing the files that are being built.
    if (!isExporting) {
      formik.setValues(options => ({...options, ...changes}));
    }
  };

  const startExport = (destination: ExportDestination) => {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    destinationRef.current = destination;
    formik.submitForm().finally(() => {
      isSubmittingRef.current = false;
    });
  };

  return {
    options: formik.values,
    isExporting,
    buildingStage,
    errorCode,
    changeOptions,
    startExport,
    dismissError: () => setErrorCode(null),
  };
};
