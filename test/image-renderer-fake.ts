import piexif from 'piexifjs';
import {readFileBytes} from './file-store-fake';
import {renderImageFile} from './render-image-file';

const toBinaryString = bytes => Buffer.from(bytes).toString('latin1');

const copyExif = (sourceJpeg, jpeg) => {
  const exif = piexif.dump(piexif.load(toBinaryString(sourceJpeg)));
  const jpegWithExif = piexif.insert(exif, toBinaryString(jpeg));
  return new Uint8Array(Buffer.from(jpegWithExif, 'latin1'));
};

/**
 * An ImageRenderer on Skia. With copiesSourceExif set, a JPEG rendered from a
 * JPEG keeps the source's EXIF with its GPS tags, as a platform encoder may.
 */
export const createImageRendererFake = fileStore => {
  const renderer = {
    copiesSourceExif: false,
    renderImage: jest.fn(async (sourceUri, colorMatrix, {uri, format}) => {
      const isJpeg = format === 'jpeg';
      const bytes = renderImageFile(sourceUri, {
        format,
        colorMatrix,
        isOpaque: isJpeg,
      });
      await fileStore.writeBytes(
        uri,
        renderer.copiesSourceExif && isJpeg
          ? copyExif(readFileBytes(sourceUri), bytes)
          : bytes,
      );
    }),
  };
  return renderer;
};
