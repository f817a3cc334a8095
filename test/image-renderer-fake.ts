import piexif from 'piexifjs';
import {readFileBytesSync} from './file-store-fake';
import {joinBytes, toLatin1} from './fixtures/containers';
import {renderImageFile} from './render-image-file';

const copyExif = (sourceJpeg, jpeg) => {
  const exif = piexif.dump(piexif.load(toLatin1(sourceJpeg)));
  const jpegWithExif = piexif.insert(exif, toLatin1(jpeg));
  return joinBytes(jpegWithExif);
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
          ? copyExif(readFileBytesSync(sourceUri), bytes)
          : bytes,
      );
    }),
  };
  return renderer;
};
