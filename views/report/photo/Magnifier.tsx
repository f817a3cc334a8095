import {
  Circle,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import {
  clamp,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';
import type {Point, Size} from '../../../analysis/geometry';
import {FIXED_COLORS} from '../../../helpers/theme';
import type {PhotoLayout} from './photoLayout';
import {getPhotoPoint, type Zoom} from './zoom';

interface MagnifierProps {
  image: SkImage;
  layout: PhotoLayout;
  zoom: SharedValue<Zoom>;
  /** In viewport coordinates. Null hides the magnifier. */
  touchPoint: SharedValue<Point | null>;
}

interface PixelDiscProps {
  image: SkImage;
  /** The column and row of the pixel at the disc's center. */
  pixel: Readonly<SharedValue<Point>>;
  pixelSize: number;
  radius: number;
}

const LENS_RADIUS = 44;
const RING_RADIUS = 54;
const LENS_PIXEL_SIZE = 8;
const FINGER_DISTANCE = 84;
const ORIGIN = {x: 0, y: 0};
const NEAREST_SAMPLING = {filter: FilterMode.Nearest, mipmap: MipmapMode.None};
const CENTER_PIXEL = {
  x: -LENS_PIXEL_SIZE / 2,
  y: -LENS_PIXEL_SIZE / 2,
  width: LENS_PIXEL_SIZE,
  height: LENS_PIXEL_SIZE,
};

/** Above the finger, or beside it where the viewport's top edge leaves no room. */
const getMagnifierCenter = ({x, y}: Point, viewport: Size): Point => {
  'worklet';
  const fitsAbove = y - FINGER_DISTANCE >= RING_RADIUS;
  const sideOffset =
    x > viewport.width / 2 ? -FINGER_DISTANCE : FINGER_DISTANCE;
  return {
    x: clamp(
      fitsAbove ? x : x + sideOffset,
      RING_RADIUS,
      viewport.width - RING_RADIUS,
    ),
    y: clamp(y - FINGER_DISTANCE, RING_RADIUS, viewport.height - RING_RADIUS),
  };
};

const PixelDisc = ({image, pixel, pixelSize, radius}: PixelDiscProps) => {
  const transform = useDerivedValue(() => [
    {scale: pixelSize},
    {translateX: -pixel.value.x - 0.5},
    {translateY: -pixel.value.y - 0.5},
  ]);
  return (
    <Circle c={ORIGIN} r={radius}>
      <ImageShader
        image={image}
        transform={transform}
        sampling={NEAREST_SAMPLING}
        tx="clamp"
        ty="clamp"
      />
    </Circle>
  );
};

/** Shows the unfiltered pixels around the touch, in a ring of the center pixel's color. */
export const Magnifier = ({
  image,
  layout,
  zoom,
  touchPoint,
}: MagnifierProps) => {
  const columnCount = image.width();
  const rowCount = image.height();

  const pixel = useDerivedValue(() => {
    const {x, y} = getPhotoPoint(
      touchPoint.value ?? ORIGIN,
      zoom.value,
      layout,
    );
    return {
      x: Math.min(Math.floor(x * columnCount), columnCount - 1),
      y: Math.min(Math.floor(y * rowCount), rowCount - 1),
    };
  });
  const transform = useDerivedValue(() => {
    const {x, y} = getMagnifierCenter(
      touchPoint.value ?? ORIGIN,
      layout.viewport,
    );
    return [{translateX: x}, {translateY: y}];
  });
  const opacity = useDerivedValue(() => (touchPoint.value ? 1 : 0));

  return (
    <Group transform={transform} opacity={opacity}>
      <Circle c={ORIGIN} r={RING_RADIUS + 2} color={FIXED_COLORS.white} />
      <PixelDisc
        image={image}
        pixel={pixel}
        pixelSize={RING_RADIUS * 4}
        radius={RING_RADIUS}
      />
      <Circle c={ORIGIN} r={LENS_RADIUS + 1} color={FIXED_COLORS.scrim} />
      <PixelDisc
        image={image}
        pixel={pixel}
        pixelSize={LENS_PIXEL_SIZE}
        radius={LENS_RADIUS}
      />
      <Rect
        rect={CENTER_PIXEL}
        style="stroke"
        strokeWidth={3}
        color={FIXED_COLORS.black}
      />
      <Rect
        rect={CENTER_PIXEL}
        style="stroke"
        strokeWidth={1}
        color={FIXED_COLORS.white}
      />
    </Group>
  );
};
