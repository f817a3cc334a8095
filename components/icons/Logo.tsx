import {Canvas, Group, Path} from '@shopify/react-native-skia';
import {LOGO} from '../../export/logo';
import {useThemeColors} from '../../helpers/useThemeColors';

interface LogoProps {
  size: number;
}

export const Logo = ({size}: LogoProps) => {
  const colors = useThemeColors();
  return (
    <Canvas colorSpace="srgb" style={{width: size, height: size}}>
      <Group
        transform={[{scale: size / LOGO.size}]}
        style="stroke"
        strokeCap="round">
        <Path {...LOGO.corners} color={colors.textPrimary} />
        <Path {...LOGO.bars} color={colors.accent} />
      </Group>
    </Canvas>
  );
};
