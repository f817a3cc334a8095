import fs from 'node:fs';
import piexif from 'piexifjs';
import {drawPage, drawSailboat} from './drawings.mjs';
import {createPageLines} from './results.mjs';

const {ExifIFD, GPSHelper, GPSIFD, ImageIFD} = piexif;

const createGpsTags = (latitude, longitude) => ({
  [GPSIFD.GPSLatitudeRef]: 'N',
  [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(latitude),
  [GPSIFD.GPSLongitudeRef]: 'E',
  [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(longitude),
});

const CAMERA_EXIF = {
  '0th': {[ImageIFD.Make]: 'Canon', [ImageIFD.Model]: 'Canon EOS R6'},
  Exif: {
    [ExifIFD.DateTimeOriginal]: '2024:07:16 20:43:05',
    [ExifIFD.ExposureTime]: [1, 400],
    [ExifIFD.FNumber]: [28, 10],
    [ExifIFD.FocalLength]: [70, 1],
    [ExifIFD.ISOSpeedRatings]: 100,
  },
  GPS: createGpsTags(45.86517, 10.84552),
};

const LONG_VALUE_EXIF = {
  '0th': {
    [ImageIFD.Model]:
      'A camera with a model name that is far longer than one row of the table',
    [ImageIFD.ImageDescription]: 'An evening sail on the lake. '.repeat(200),
    [ImageIFD.Artist]: 'Unbroken'.repeat(20),
  },
  Exif: {[ExifIFD.ExposureTime]: [1, 32000], [ExifIFD.ISOSpeedRatings]: 51200},
};

/** Runs in the page. */
const rasterizeSvg = async svg => {
  const image = document.createElement('img');
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const {width, height} = image;
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  canvas.getContext('2d').drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.95);
};

export const createFile = buffer => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer,
});

/** mainPhotoPath is a JPEG that replaces the drawn main photo. */
export const createPhotos = async (page, mainPhotoPath) => {
  const createPhoto = async (svg, exif) => {
    const dataUrl = await page.evaluate(rasterizeSvg, svg);
    const taggedDataUrl = exif
      ? piexif.insert(piexif.dump(exif), dataUrl)
      : dataUrl;
    return createFile(Buffer.from(taggedDataUrl.split(',')[1], 'base64'));
  };

  return {
    main: mainPhotoPath
      ? createFile(fs.readFileSync(mainPhotoPath))
      : await createPhoto(drawSailboat(1600, 1200), CAMERA_EXIF),
    portrait: await createPhoto(drawSailboat(900, 1200), CAMERA_EXIF),
    panorama: await createPhoto(drawSailboat(2400, 400), LONG_VALUE_EXIF),
    singlePixel: await createPhoto(drawSailboat(1, 1)),
    blankGps: await createPhoto(drawSailboat(800, 600), {
      ...CAMERA_EXIF,
      GPS: createGpsTags(0, 0),
    }),
    shortPage: await createPhoto(drawPage(1600, 480, createPageLines(1))),
    fullPage: await createPhoto(drawPage(1600, 2160, createPageLines(8))),
  };
};
