import {useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {DARK_COLORS, FIXED_COLORS} from '../../helpers/theme';
import {ThemeContext} from '../../helpers/useThemeColors';
import {CameraMessage} from './CameraMessage';
import {CameraSession} from './CameraSession';
import {strings} from './strings';
import {useCameraPermission} from './useCameraPermission';

const CameraContent = () => {
  const permissionStatus = useCameraPermission();
  // A new key mounts a new session.
  const [sessionKey, restartSession] = useReducer(key => key + 1, 0);

  switch (permissionStatus) {
    case null:
      return <CameraMessage state="starting" />;
    case 'granted':
      return <CameraSession key={sessionKey} onRestart={restartSession} />;
    case 'unavailable':
      return <CameraMessage state="unavailable" />;
    default:
      return <CameraMessage state="denied" />;
  }
};

export const CameraScreen = () => (
  <ThemeContext value={DARK_COLORS}>
    <View role="group" aria-label={strings.title} style={styles.screen}>
      <CameraContent />
    </View>
  </ThemeContext>
);

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: FIXED_COLORS.black},
});
