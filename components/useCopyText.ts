import {useCallback} from 'react';
import {useServices} from '../helpers/services';
import {useToast} from '../helpers/toast';
import {commonStrings} from './strings';

/** subject names the text in the toast, and defaults to the text itself. */
type CopyText = (text: string, subject?: string) => void;

export const useCopyText = (): CopyText => {
  const {clipboard, haptics} = useServices();
  const showToast = useToast();
  return useCallback(
    (text, subject = text) => {
      clipboard.copyText(text);
      haptics.playTap();
      showToast(commonStrings.formatCopied(subject));
    },
    [clipboard, haptics, showToast],
  );
};
