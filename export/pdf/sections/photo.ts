import clamp from 'lodash/clamp';
import type {PDFImage} from 'pdf-lib';
import {
  formatExposureSummary,
  formatNullable,
  formatTakenAt,
} from '../../../analysis/format/values';
import type {ExportedReport} from '../../exportedReport';
import {insetFrame, type Frame} from '../frame';
import type {PageFlow} from '../PageFlow';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES} from '../styles';

const MIN_PHOTO_AREA_HEIGHT = 48;
const MAX_PHOTO_AREA_HEIGHT = 338;
/** Points per pixel, so that an icon is not enlarged to the whole page. */
const MAX_SCALE = 2;
const OUTLINE_WIDTH = 0.5;
const CAPTION_GAP = 7;

const computePrintedSize = (image: PDFImage) => {
  const longSide = Math.max(image.width, image.height);
  const maxLongSide = Math.max(longSide * MAX_SCALE, MIN_PHOTO_AREA_HEIGHT);
  return image.scaleToFit(
    Math.min(CONTENT_WIDTH, maxLongSide),
    Math.min(MAX_PHOTO_AREA_HEIGHT, maxLongSide),
  );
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
  const {canvas, frame} = await flow.addRow(
    clamp(size.height, MIN_PHOTO_AREA_HEIGHT, MAX_PHOTO_AREA_HEIGHT),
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
