import type {Analysis} from '../../analysis/types';
import type {Services} from '../../services/Services';
import type {ExportedReport} from '../exportedReport';
import {buildPdfReport} from './buildPdfReport';
import {computePhotoLongSide} from './sections/photo';

type PdfServices = Pick<Services, 'analyzer' | 'fileStore' | 'fontLoader'>;

// pdf-lib embeds a JPEG unchanged, but would decode a PNG in JavaScript.
const createPhotoJpeg = async (
  {analyzer, fileStore}: PdfServices,
  {analysisCopyUri, displaySize}: Analysis,
  temporaryUri: string,
): Promise<Uint8Array> => {
  const longSide = computePhotoLongSide(displaySize);
  await analyzer.downscale(analysisCopyUri, longSide, {
    uri: temporaryUri,
    format: 'jpeg',
  });
  const end = await fileStore.getFileSize(temporaryUri);
  const bytes = await fileStore.readBytes(temporaryUri, {start: 0, end});
  await fileStore.removePath(temporaryUri);
  // pdf-lib reads a JPEG from the start of its buffer, whatever the byteOffset.
  return new Uint8Array(bytes);
};

export const writePdfReport = async (
  services: PdfServices,
  analysis: Analysis,
  report: ExportedReport,
  outputUri: string,
): Promise<void> => {
  const photoJpeg = await createPhotoJpeg(
    services,
    analysis,
    `${outputUri}.jpg`,
  );
  const bytes = await buildPdfReport(services.fontLoader, {
    analysis,
    report,
    photoJpeg,
  });
  await services.fileStore.writeBytes(outputUri, bytes);
};
