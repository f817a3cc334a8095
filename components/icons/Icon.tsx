import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size: number;
  color: string;
}

/** A decorative glyph. The control around it carries the accessibility label. */
export const Icon = (props: IconProps) => (
  <IconOutline {...props} aria-hidden allowFontScaling={false} />
);
