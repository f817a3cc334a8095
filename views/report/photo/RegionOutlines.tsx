import {Group, RoundedRect} from '@shopify/react-native-skia';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';
import {OVERLAY_COLORS} from '../../../helpers/theme';
import {getBoxRectangle, type Rectangle} from './photoLayout';
import type {Region} from './regions';
import type {Zoom} from './zoom';

interface RegionOutlinesProps {
  regions: Region[];
  frame: Rectangle;
  zoom: SharedValue<Zoom>;
}

const OUTLINE_STYLES = {
  object: {padding: 0, radius: 4, fillOpacity: 0},
  text: {padding: 2, radius: 3, fillOpacity: 0.08},
  focus: {padding: 0, radius: 0, fillOpacity: 0.18},
};
const HIGHLIGHTED_FILL_OPACITY = 0.26;
const STROKE_WIDTH = 1.5;

export const RegionOutlines = ({regions, frame, zoom}: RegionOutlinesProps) => {
  // Keeps the same width on screen at any zoom.
  const strokeWidth = useDerivedValue(() => STROKE_WIDTH / zoom.value.scale);

  return regions.map(({kind, box, isHighlighted}, index) => {
    const {padding, radius, fillOpacity} = OUTLINE_STYLES[kind];
    const {x, y, width, height} = getBoxRectangle(box, frame);
    const shape = {
      x: x - padding,
      y: y - padding,
      width: width + 2 * padding,
      height: height + 2 * padding,
      r: radius,
    };
    return (
      <Group key={index} color={OVERLAY_COLORS[kind]}>
        <RoundedRect
          {...shape}
          opacity={isHighlighted ? HIGHLIGHTED_FILL_OPACITY : fillOpacity}
        />
        <RoundedRect {...shape} style="stroke" strokeWidth={strokeWidth} />
      </Group>
    );
  });
};
