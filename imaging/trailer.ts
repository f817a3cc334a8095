import type {BufferedReader} from './bufferedReader';

// Some writers pad a file with zeros to a multiple of their block size.
const MAX_PADDING_LENGTH = 4096;

/** True if anything but padding follows the image that ends at imageEnd. */
export const hasTrailer = async (reader: BufferedReader, imageEnd: number) => {
  if (reader.fileSize - imageEnd > MAX_PADDING_LENGTH) {
    return true;
  }
  const bytes = await reader.readBytes(imageEnd, MAX_PADDING_LENGTH);
  return bytes.some(byte => byte !== 0);
};
