import {ImageFormat, Skia} from '@shopify/react-native-skia';
import {createScaledImage} from '../imaging/skia/renderImage';
import {AppError} from '../services/AppError';
import {readFileBytesSync} from './file-store-fake';

/** Does with Skia what the native modules do, and returns the encoded bytes. */
export const renderImageFile = (
  uri,
  {format, isOpaque, colorMatrix = undefined, maxLongSide = Infinity},
) => {
  const data = Skia.Data.fromBytes(readFileBytesSync(uri));
  const source = Skia.Image.MakeImageFromEncoded(data);
  if (!source) {
    throw new AppError('damagedFile', `Skia cannot decode ${uri}`);
  }
  // The white background goes through the color matrix too.
  const surface = Skia.Surface.Make(source.width(), source.height());
  surface.getCanvas().clear(Skia.Color(isOpaque ? 'white' : 'transparent'));
  surface.getCanvas().drawImage(source, 0, 0);
  const composite = surface.makeImageSnapshot();
  const output = createScaledImage(composite, maxLongSide, colorMatrix);
  const encoding = format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG;
  const bytes = new Uint8Array(output.encodeToBytes(encoding, 98));
  [output, composite, surface, source].forEach(object => object.dispose());
  return bytes;
};
