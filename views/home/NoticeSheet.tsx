import {Sheet} from '../../components/Sheet';
import {useHistoryFullNotice} from './useHistoryFullNotice';
import {useImportFailureNotice} from './useImportFailureNotice';

/** Shows the most urgent pending notice, if there is one. */
export const NoticeSheet = () => {
  const importFailureNotice = useImportFailureNotice();
  const historyFullNotice = useHistoryFullNotice();
  const notice = importFailureNotice ?? historyFullNotice;
  return notice && <Sheet {...notice} />;
};
