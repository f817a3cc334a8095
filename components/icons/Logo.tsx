import {Canvas, Group, Path} from '@shopify/react-native-skia';
import {useThemeColors} from '../../helpers/useThemeColors';

interface LogoProps {
  size: number;
}

const VIEW_BOX_SIZE = 120;
const CORNERS_PATH =
  'M5 36V19A14 14 0 0 1 19 5H36 M84 5H101A14 14 0 0 1 115 19V36 M115 84V101A14 14 0 0 1 101 115H84 M36 115H19A14 14 0 0 1 5 101V84';
const BARS_PATH = 'M30 88V74 M45 88V52 M60 88V33 M75 88V58 M90 88V70';

export const Logo = ({size}: LogoProps) => {
  const colors = useThemeColors();
  return (
    <Canvas colorSpace="srgb" style={{width: size, height: size}}>
      <Group
        transform={[{scale: size / VIEW_BOX_SIZE}]}
        style="stroke"
        strokeCap="round">
        <Path path={CORNERS_PATH} color={colors.textPrimary} strokeWidth={7} />
        <Path path={BARS_PATH} color={colors.accent} strokeWidth={10} />
      </Group>
    </Canvas>
  );
};
