import type {ImageFormat} from '../analysis/metadata/types';
import {AppError} from '../services/AppError';
import type {BufferedReader} from './bufferedReader';
import {decodeLatin1, decodeUint} from './bytes';
import {PNG_SIGNATURE} from './png/chunks';

const JPEG_SIGNATURE = '\xff\xd8\xff';
// mif1 is any HEIF image. The HEIC reader checks the codec.
const HEIC_BRAND_PATTERN = /hei[cxms]|mif1/;
const AVIF_BRAND_PATTERN = /avi[fs]/;
const MAX_SIGNATURE_LENGTH = 256;

export const detectFormat = async (
  reader: BufferedReader,
): Promise<ImageFormat> => {
  if (reader.fileSize === 0) {
    throw new AppError('emptyFile', 'fileSize must be positive, got 0');
  }
  const bytes = await reader.readBytes(0, MAX_SIGNATURE_LENGTH);
  const signature = decodeLatin1(bytes);
  if (signature.startsWith(JPEG_SIGNATURE)) {
    return 'JPEG';
  }
  if (signature.startsWith(decodeLatin1(PNG_SIGNATURE))) {
    return 'PNG';
  }
  if (signature.startsWith('ftyp', 4)) {
    const brands = signature.slice(8, decodeUint(bytes.subarray(0, 4)));
    if (HEIC_BRAND_PATTERN.test(brands) && !AVIF_BRAND_PATTERN.test(brands)) {
      return 'HEIC';
    }
  }
  throw new AppError(
    'unsupportedFormat',
    `Expected a JPEG, PNG or HEIC signature, got bytes ${bytes.subarray(0, 12)}`,
  );
};
