import {Skia} from '@shopify/react-native-skia';
import {createScaledImage} from '../imaging/skia/renderImage';
import {AppError} from '../services/AppError';
import {readFileBytes} from './file-store-fake';
import {decodePixels, encodeJpeg, encodePng} from './fixtures/images';

const compositeOnWhite = ({data}) => {
  for (let offset = 0; offset < data.length; offset += 4) {
    const opacity = data[offset + 3] / 255;
    for (let index = offset; opacity < 1 && index < offset + 3; index++) {
      data[index] = Math.round(data[index] * opacity + 255 * (1 - opacity));
    }
    data[offset + 3] = 255;
  }
};

/** Does with Skia what the native modules do, and returns the encoded bytes. */
export const renderImageFile = (
  uri,
  {format, isOpaque, colorMatrix = undefined, maxLongSide = Infinity},
) => {
  const data = Skia.Data.fromBytes(readFileBytes(uri));
  const image = Skia.Image.MakeImageFromEncoded(data);
  if (!image) {
    throw new AppError('damagedFile', `Skia cannot decode ${uri}`);
  }
  const scaledImage = createScaledImage(image, maxLongSide, colorMatrix);
  const pixels = decodePixels(scaledImage.encodeToBytes());
  scaledImage.dispose();
  image.dispose();
  if (isOpaque) {
    compositeOnWhite(pixels);
  }
  return format === 'png' ? encodePng(pixels) : encodeJpeg(pixels);
};
