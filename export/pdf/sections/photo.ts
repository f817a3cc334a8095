import type {PDFImage} from 'pdf-lib';
import {
  formatExposureSummary,
  formatNullable,
  formatTakenAt,
} from '../../../analysis/format/values';
import type {Size} from '../../../analysis/geometry';
import type {ExportedReport} from '../../exportedReport';
import {insetFrame, type Frame} from '../frame';
import type {PageFlow} from '../PageFlow';
import {CARD, COLORS, CONTENT_WIDTH, TEXT_STYLES} from '../styles';

const MIN_PRINTED_LONG_SIDE = 48;
const MAX_PHOTO_AREA_HEIGHT = 338;
/** Points per pixel, so that an icon is not enlarged to the whole page. */
const MAX_SCALE = 2;
/** 160 dpi. pdf-lib copies the JPEG in one batch, so it has to stay small. */
const PIXELS_PER_POINT = 160 / 72;
const OUTLINE_WIDTH = 0.5;
const CAPTION_GAP = 7;

const computePrintedSize = ({width, height}: Size): Size => {
  const scale = Math.min(
    CONTENT_WIDTH / width,
    MAX_PHOTO_AREA_HEIGHT / height,
    Math.max(MAX_SCALE, MIN_PRINTED_LONG_SIDE / Math.max(width, height)),
  );
  return {width: width * scale, height: height * scale};
};

/** Returns the long side, in pixels, at which to embed a photo of displaySize. */
export const computePhotoLongSide = (displaySize: Size): number => {
  const {width, height} = computePrintedSize(displaySize);
  return Math.round(Math.max(width, height) * PIXELS_PER_POINT);
};

const drawCaption = async (
  flow: PageFlow,
  exif: NonNullable<ExportedReport['exif']>,
): Promise<void> => {
  const summary = formatExposureSummary(exif);
  const takenAt = formatNullable(exif.takenAt, formatTakenAt);
  if (summary === null && takenAt === null) {
    return;
  }
  flow.addGap(CAPTION_GAP);
  const {canvas, frame} = await flow.addRow(TEXT_STYLES.body.lineHeight);
  canvas.drawText(summary ?? '', frame, TEXT_STYLES.bodyStrong);
  canvas.drawText(takenAt ?? '', frame, TEXT_STYLES.bodySecondary, 'right');
};

export const drawPhoto = async (
  flow: PageFlow,
  image: PDFImage,
  exif: ExportedReport['exif'],
): Promise<void> => {
  const size = computePrintedSize(image);
  const padding = Math.min(CARD.padding, CONTENT_WIDTH - size.width);
  const {canvas, frame} = await flow.addRow(
    Math.min(size.height + 2 * padding, MAX_PHOTO_AREA_HEIGHT),
  );
  const photoFrame: Frame = {
    x: frame.x + (frame.width - size.width) / 2,
    y: frame.y + (frame.height - size.height) / 2,
    ...size,
  };
  canvas.drawRectangle(frame, COLORS.card);
  // The outline shows where a white photo ends.
  canvas.drawRectangle(insetFrame(photoFrame, -OUTLINE_WIDTH), COLORS.divider);
  canvas.drawImage(image, photoFrame);
  if (exif) {
    await drawCaption(flow, exif);
  }
};
