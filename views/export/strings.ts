import type {ExportStage, ReportFormat} from '../../export/types';
import type {ErrorCode} from '../../services/AppError';
import type {OutputFormat} from '../../services/ImageRenderer';

const DAMAGED_COPY =
  "Stillscope's copy of this photo is missing or damaged. Analyze the photo again, then export it.";
const TOO_LARGE =
  "This phone doesn't have enough memory to convert a photo this large. Close other apps and try again. A JPEG or PNG needs no converting if you keep its format and leave out the filter.";

export const strings = {
  title: 'Export',
  photoSection: 'Photo',
  privacySection: 'Privacy',
  reportSection: 'Report',
  format: 'Format',
  imageFormatGroup: 'Photo format',
  imageFormats: {jpeg: 'JPEG', png: 'PNG'} satisfies Record<
    OutputFormat,
    string
  >,
  reportFormatGroup: 'Report format',
  reportFormats: {pdf: 'PDF', json: 'JSON', both: 'Both'} satisfies Record<
    ReportFormat,
    string
  >,
  includeFilter: 'Include filter',
  noFilter: 'No filter applied',
  describeFilter: (name: string, intensity: number) =>
    `${name} at ${intensity}`,
  stripGps: 'Strip GPS',
  stripGpsDescription: 'Removes the location from the photo and the report',
  footnote:
    'The report always describes the original photo. Save to Photos saves the photo only.',
  summaryTitles: {
    pdf: 'Photo and PDF report',
    json: 'Photo and JSON report',
    both: 'Photo and both reports',
  } satisfies Record<ReportFormat, string>,
  location: {
    stripped: 'Location left out',
    included: 'Location included',
    possible: 'May include a location',
    notFound: 'No location found',
  },
  saveToPhotos: 'Save to Photos',
  share: 'Share',
  stages: {
    image: 'Preparing the photo',
    report: 'Building the report',
  } satisfies Record<ExportStage, string>,
  // A share sheet doesn't reliably report whether anything was sent.
  successes: {share: 'Export ready', photos: 'Saved to Photos'},
  photosDeniedTitle: 'Allow access to Photos',
  failedTitle: "Couldn't export",
  errors: {
    lowStorage:
      "There isn't enough storage for the export. Free up some space and try again.",
    storageFailed:
      "Stillscope couldn't read or write its files. Try again, or restart your phone.",
    outOfMemory: TOO_LARGE,
    tooManyPixels: TOO_LARGE,
    fileTooLarge: TOO_LARGE,
    unsupportedFormat: DAMAGED_COPY,
    emptyFile: DAMAGED_COPY,
    unreadableFile: DAMAGED_COPY,
    truncatedFile: DAMAGED_COPY,
    damagedFile: DAMAGED_COPY,
    photosDenied:
      "Stillscope isn't allowed to add photos to your library. Allow it in Settings, or use Share instead.",
    pickerFailed:
      "Your photo library didn't open. Try again, or use Share instead.",
    saveToPhotosFailed:
      "The photo couldn't be added to your library. Try again, or use Share instead.",
    shareFailed:
      "The share sheet didn't open. Try again, or use Save to Photos instead.",
    unknown:
      'The export stopped before it finished, and nothing was saved or shared. Try again, or choose another format.',
  } satisfies Record<ErrorCode, string>,
};
