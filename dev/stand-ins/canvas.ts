import type {Size} from '../../analysis/geometry';
import {getScaledSize} from '../../analysis/pixels/scaledSize';
import {AppError} from '../../services/AppError';
import type {OutputFormat} from '../../services/ImageRenderer';
import {readBlob} from './blobStorage';
import {decodeHeic} from './decodeHeic';

type Context = OffscreenCanvasRenderingContext2D;

const JPEG_QUALITY = 0.98;

/** Returns the context of a new sRGB canvas that source fills. */
export const drawToCanvas = (source: CanvasImageSource, size: Size) => {
  const {width, height} = size;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  if (!context) {
    throw new AppError('outOfMemory', `No canvas of ${width}×${height} px`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return context;
};

const decodeImage = async (uri: string) => {
  const blob = await readBlob(uri);
  try {
    return await createImageBitmap(blob).catch(() => decodeHeic(blob));
  } catch (error) {
    throw new AppError('damagedFile', `Decoding ${uri} failed: ${error}`);
  }
};

/** Draws a JPEG, PNG or HEIC file upright, and never upscales it. */
export const drawImageFile = async (uri: string, maxLongSide = Infinity) => {
  const image = await decodeImage(uri);
  const context = drawToCanvas(image, getScaledSize(image, maxLongSide));
  image.close();
  return context;
};

export const getImageData = (context: Context) =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

export const compositeOnWhite = (context: Context) => {
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = 'white';
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
};

export const encodeCanvas = ({canvas}: Context, format: OutputFormat) =>
  canvas.convertToBlob({type: `image/${format}`, quality: JPEG_QUALITY});
