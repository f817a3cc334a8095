import NativeLinearGradient from 'react-native-linear-gradient';
import type {LinearGradientProps} from '../services/Services';

export const LinearGradient = (props: LinearGradientProps) => (
  <NativeLinearGradient {...props} />
);
