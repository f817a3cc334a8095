/* eslint-env browser */
import piexif from 'piexifjs';

const {GPSHelper, GPSIFD, ImageIFD} = piexif;

const CAMERA_EXIF = piexif.dump({
  '0th': {[ImageIFD.Model]: 'Canon EOS R6'},
  GPS: {
    [GPSIFD.GPSLatitudeRef]: 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(48.5),
    [GPSIFD.GPSLongitudeRef]: 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(2.25),
  },
});

const createFile = jpegDataUrl => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(jpegDataUrl.split(',')[1], 'base64'),
});

/** Runs in the page: fills equal vertical stripes and prints lines over them. */
const drawJpeg = ({width, height, colors, lines = []}) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  colors.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect((index * width) / colors.length, 0, width, height);
  });
  context.fillStyle = 'black';
  context.font = '36px -apple-system';
  lines.forEach((line, index) => context.fillText(line, 60, 100 + index * 48));
  return canvas.toDataURL('image/jpeg', 1);
};

/** Red and blue halves from a Canon EOS R6 at 48.5° N, 2.25° E. */
export const createCameraPhoto = async (
  page,
  size = {width: 640, height: 480},
) => {
  const dataUrl = await page.evaluate(drawJpeg, {
    ...size,
    colors: ['red', 'blue'],
  });
  return createFile(piexif.insert(CAMERA_EXIF, dataUrl));
};

export const createTextPhoto = async (page, lines) =>
  createFile(
    await page.evaluate(drawJpeg, {
      width: 800,
      height: 600,
      colors: ['white'],
      lines,
    }),
  );
