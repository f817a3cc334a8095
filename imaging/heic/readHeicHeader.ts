import type {Size} from '../../analysis/geometry';
import type {ImageHeader} from '../../analysis/metadata/imageInfo';
import {AppError} from '../../services/AppError';
import type {BufferedReader} from '../bufferedReader';
import {
  findBox,
  getRequiredBox,
  type HeicBox,
  openBox,
  openFullBox,
} from './boxes';
import {
  findAttachedItems,
  getCodingProperties,
  type ItemDirectory,
} from './items';

const HVCC_CHROMA_FORMAT_OFFSET = 16;
const ALPHA_TYPE_PATTERN = /hevc:2015:auxid:1\b|auxiliary:alpha/;

// EXIF orientations, indexed by irot's counterclockwise quarter turns.
const ORIENTATIONS = {
  unmirrored: [1, 8, 3, 6],
  mirroredVertically: [4, 5, 2, 7],
  mirroredHorizontally: [2, 7, 4, 5],
};

const readSize = async (
  reader: BufferedReader,
  properties: HeicBox[],
): Promise<Size> => {
  const {cursor} = await openFullBox(
    reader,
    getRequiredBox(properties, 'ispe'),
  );
  const width = cursor.readUint(4);
  const height = cursor.readUint(4);
  // HEVC pads odd and small sizes, and a clean aperture crops the padding.
  const clap = findBox(properties, 'clap');
  if (!clap) {
    return {width, height};
  }
  const aperture = await openBox(reader, clap);
  const readLength = () =>
    Math.round(aperture.readUint(4) / Math.max(aperture.readUint(4), 1));
  return {
    width: Math.min(width, readLength()),
    height: Math.min(height, readLength()),
  };
};

const readOrientation = async (
  reader: BufferedReader,
  properties: HeicBox[],
) => {
  const readByte = async (box: HeicBox) =>
    (await openBox(reader, box)).readUint(1);
  const irot = findBox(properties, 'irot');
  const imir = findBox(properties, 'imir');
  const turnCount = irot ? (await readByte(irot)) & 3 : 0;
  if (!imir) {
    return ORIENTATIONS.unmirrored[turnCount];
  }
  return (await readByte(imir)) & 1
    ? ORIENTATIONS.mirroredHorizontally[turnCount]
    : ORIENTATIONS.mirroredVertically[turnCount];
};

const readSampleFormat = async (
  reader: BufferedReader,
  properties: HeicBox[],
): Promise<Pick<ImageHeader, 'colorModel' | 'bitDepth'>> => {
  const hvcC = findBox(properties, 'hvcC');
  if (!hvcC) {
    throw new AppError('unsupportedFormat', 'Primary HEIF item is not HEVC');
  }
  const cursor = await openBox(reader, hvcC);
  cursor.skipBytes(HVCC_CHROMA_FORMAT_OFFSET);
  const chromaFormat = cursor.readUint(1) & 3;
  return {
    colorModel: chromaFormat === 0 ? 'Grayscale' : 'RGB',
    bitDepth: 8 + (cursor.readUint(1) & 7),
  };
};

const hasAlphaPlane = async (
  reader: BufferedReader,
  directory: ItemDirectory,
) => {
  const auxiliaryTypes = findAttachedItems(directory, 'auxl').flatMap(
    ({properties}) => findBox(properties, 'auxC') ?? [],
  );
  for (const auxC of auxiliaryTypes) {
    const {cursor} = await openFullBox(reader, auxC);
    if (ALPHA_TYPE_PATTERN.test(cursor.readRemainingText())) {
      return true;
    }
  }
  return false;
};

export const readHeicHeader = async (
  reader: BufferedReader,
  directory: ItemDirectory,
): Promise<ImageHeader> => {
  const {properties} = directory.primaryItem;
  return {
    format: 'HEIC',
    ...(await readSampleFormat(reader, getCodingProperties(directory))),
    ...(await readSize(reader, properties)),
    orientation: await readOrientation(reader, properties),
    hasAlpha: await hasAlphaPlane(reader, directory),
  };
};
