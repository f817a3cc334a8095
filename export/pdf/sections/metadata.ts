import {
  describeCapture,
  describePosition,
  type Property,
} from '../../../analysis/format/properties';
import {mayHaveHiddenLocation} from '../../../analysis/metadata/hiddenLocation';
import type {ExifData} from '../../../analysis/metadata/types';
import type {Analysis} from '../../../analysis/types';
import type {ExportedReport} from '../../exportedReport';
import type {PageFlow} from '../PageFlow';
import {PDF_STRINGS} from '../strings';
import {drawFailedSection, drawHeading} from './heading';
import {drawPropertyTable} from './propertyTable';

const describeGps = (exif: ExifData, analysis: Analysis): Property[] => {
  const properties = describePosition(exif);
  if (properties.length > 0) {
    return properties;
  }
  const value = mayHaveHiddenLocation(analysis, exif)
    ? PDF_STRINGS.hiddenLocation
    : PDF_STRINGS.noLocation;
  return [{label: PDF_STRINGS.gps, value}];
};

export const drawMetadata = async (
  flow: PageFlow,
  exif: ExportedReport['exif'],
  analysis: Analysis,
): Promise<void> => {
  if (!exif) {
    return drawFailedSection(flow, PDF_STRINGS.metadata);
  }
  const {camera, lens, exposure, date} = describeCapture(exif);
  const gps = 'positionStatus' in exif ? describeGps(exif, analysis) : [];
  await drawHeading(flow, PDF_STRINGS.metadata);
  await drawPropertyTable(flow, [camera, lens, exposure, date, gps].flat());
};
