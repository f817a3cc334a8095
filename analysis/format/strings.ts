export const PROPERTY_LABELS = {
  resolution: 'Resolution',
  fileSize: 'File size',
  format: 'Format',
  dimensions: 'Dimensions',
  aspectRatio: 'Aspect ratio',
  colorSpace: 'Color space',
  bitDepth: 'Bit depth',
  transparency: 'Transparency',
  orientation: 'Orientation',
  make: 'Make',
  model: 'Model',
  aperture: 'Aperture',
  shutter: 'Shutter',
  iso: 'ISO',
  lens: 'Lens',
  focalLength: 'Focal length',
  taken: 'Taken',
  coordinates: 'Coordinates',
  altitude: 'Altitude',
};

export const BOOLEAN_LABELS = {yes: 'Yes', no: 'No'};

/** By EXIF orientation: the transform that makes the stored pixels upright. */
export const ORIENTATION_LABELS: Record<number, string> = {
  1: 'Normal',
  2: 'Mirrored',
  3: 'Rotated 180°',
  4: 'Flipped vertically',
  5: 'Mirrored, rotated 90° left',
  6: 'Rotated 90° right',
  7: 'Mirrored, rotated 90° right',
  8: 'Rotated 90° left',
};
