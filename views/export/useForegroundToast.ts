import {useEffect, useState} from 'react';
import {useToast} from '../../helpers/toast';
import {useIsAppInForeground} from '../../helpers/useIsAppInForeground';

/**
 * Defers a toast until the app is in the foreground. Android finishes a share
 * while the receiving app still covers this one.
 */
export const useForegroundToast = (): ((message: string) => void) => {
  const showToast = useToast();
  const isInForeground = useIsAppInForeground();
  const [pendingMessage, setPendingMessage] = useState<string | null>(null);

  useEffect(() => {
    if (isInForeground && pendingMessage !== null) {
      showToast(pendingMessage);
      setPendingMessage(null);
    }
  }, [isInForeground, pendingMessage, showToast]);

  return setPendingMessage;
};
