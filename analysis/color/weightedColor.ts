/** Unrounded channels that stand for weight pixels. */
export interface WeightedColor {
  r: number;
  g: number;
  b: number;
  weight: number;
}

export const createColorSum = (): WeightedColor => ({
  r: 0,
  g: 0,
  b: 0,
  weight: 0,
});

export const getMeanColor = ({
  r,
  g,
  b,
  weight,
}: WeightedColor): WeightedColor => ({
  r: r / weight,
  g: g / weight,
  b: b / weight,
  weight,
});
