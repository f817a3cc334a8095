import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from './AppText';

interface ErrorTextProps {
  message: string;
}

/** An inline error, which screen readers announce when it appears. */
export const ErrorText = ({message}: ErrorTextProps) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" color="danger">
      {message}
    </AppText>
  );
};
