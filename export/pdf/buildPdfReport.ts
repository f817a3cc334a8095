import {PDFDocument} from 'pdf-lib';
import {yieldToEventLoop} from '../../analysis/batching';
import type {Analysis} from '../../analysis/types';
import type {FontLoader} from '../../services/Services';
import type {ExportedReport} from '../exportedReport';
import {PageFlow} from './PageFlow';
import {drawAllTags} from './sections/allTags';
import {drawFooters} from './sections/footers';
import {drawHeader} from './sections/header';
import {drawHistogram} from './sections/histogram';
import {drawImageInfo, drawKeyFigures} from './sections/imageInfo';
import {drawLabels} from './sections/labels';
import {drawMetadata} from './sections/metadata';
import {drawPalette} from './sections/palette';
import {drawPhoto} from './sections/photo';
import {drawQuality} from './sections/quality';
import {drawRecognizedText} from './sections/recognizedText';
import {PDF_STRINGS} from './strings';
import {embedTypeface} from './Typeface';

interface PdfContents {
  analysis: Analysis;
  report: ExportedReport;
  photoJpeg: Uint8Array;
}

const createDocument = async (): Promise<PDFDocument> => {
  const document = await PDFDocument.create();
  document.setTitle(PDF_STRINGS.title);
  document.setCreator(PDF_STRINGS.appName);
  document.setLanguage('en');
  return document;
};

export const buildPdfReport = async (
  fontLoader: FontLoader,
  {analysis, report, photoJpeg}: PdfContents,
): Promise<Uint8Array> => {
  const document = await createDocument();
  const typefaces = {
    regular: await embedTypeface(document, fontLoader, 'regular'),
    semibold: await embedTypeface(document, fontLoader, 'semibold'),
  };

  const flow = new PageFlow(document, typefaces);
  await drawHeader(flow, analysis);
  await drawPhoto(flow, await document.embedJpg(photoJpeg), report.exif);
  await drawKeyFigures(flow, report.imageInfo);
  await drawQuality(flow, report.quality);
  await drawPalette(flow, report.swatches);
  await drawHistogram(flow, report.histogram);
  await drawLabels(flow, report.detections);
  await drawImageInfo(flow, report.imageInfo);
  await drawMetadata(flow, report.exif, analysis);
  await drawRecognizedText(flow, report.textBlocks);
  await drawAllTags(flow, report.exif?.allTags ?? {});
  await drawFooters(flow);

  // save() would subset both fonts in one batch.
  for (const {font} of Object.values(typefaces)) {
    await yieldToEventLoop();
    await font.embed();
  }
  await yieldToEventLoop();
  // A page is two objects, so each batch serializes one page.
  return document.save({objectsPerTick: 2, useObjectStreams: false});
};
