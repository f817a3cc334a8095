import {View} from 'react-native';
import type {LinearGradientProps} from '../../services/Services';

export const CssGradient = ({
  colors,
  start,
  end,
  style,
}: LinearGradientProps) => {
  // CSS measures the angle clockwise from the top.
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
    pointerEvents: 'none' as const,
  };
  return <View style={[style, gradientStyle]} />;
};
