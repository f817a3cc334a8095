import type {ComponentProps} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {StatusMessage} from '../../components/StatusMessage';
import {commonStrings} from '../../components/strings';
import {useServices} from '../../helpers/services';
import {FIXED_COLORS, MIN_HEIGHT} from '../../helpers/theme';
import {usePhotoImport} from '../../helpers/usePhotoImport';
import {CameraTopBar} from './CameraTopBar';
import {strings} from './strings';

type MessageState = 'starting' | 'denied' | 'unavailable' | 'failed';

interface CameraMessageProps {
  state: MessageState;
  /** Offered in the `failed` state. */
  onRetry?(): void;
}

/** Covers the screen while there is no camera picture. */
export const CameraMessage = ({state, onRetry}: CameraMessageProps) => {
  const {permissions} = useServices();
  const {importFromLibrary} = usePhotoImport();
  const paddingVertical = useSafeAreaInsets().top + MIN_HEIGHT.row;

  const messages: Record<MessageState, ComponentProps<typeof StatusMessage>> = {
    starting: {icon: 'loading', title: strings.starting},
    denied: {
      icon: 'camera',
      ...strings.denied,
      button: {
        label: commonStrings.openSettings,
        variant: 'primary',
        onPress: () => permissions.openSettings(),
      },
    },
    unavailable: {
      icon: 'camera',
      ...strings.unavailable,
      button: {
        label: strings.choosePhoto,
        icon: 'picture',
        variant: 'primary',
        onPress: importFromLibrary,
      },
    },
    failed: {
      icon: 'warning',
      ...strings.failed,
      button: onRetry && {
        label: commonStrings.tryAgain,
        icon: 'reload',
        onPress: onRetry,
      },
    },
  };

  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.overlay}
        contentContainerStyle={[styles.content, {paddingVertical}]}>
        <StatusMessage {...messages[state]} />
      </ScrollView>
      <CameraTopBar />
    </>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: FIXED_COLORS.black,
  },
  content: {flexGrow: 1},
});
