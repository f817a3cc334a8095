import {StyleSheet} from 'react-native';
import {useServices} from '../../helpers/services';
import {FIXED_COLORS} from '../../helpers/theme';

interface ScrimProps {
  darkEdge: 'top' | 'bottom';
}

const {scrim, transparent} = FIXED_COLORS;

/** Shades its parent, so that white controls stay visible over a bright scene. */
export const Scrim = ({darkEdge}: ScrimProps) => {
  const {LinearGradient} = useServices();
  return (
    <LinearGradient
      colors={darkEdge === 'top' ? [scrim, transparent] : [transparent, scrim]}
      start={{x: 0, y: 0}}
      end={{x: 0, y: 1}}
      style={styles.scrim}
    />
  );
};

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
