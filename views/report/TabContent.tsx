import type {SkImage} from '@shopify/react-native-skia';
import type {Analysis, Report} from '../../analysis/types';
import type {FilterSelection} from '../../filters/types';
import {ColorTab} from './color/ColorTab';
import {InfoTab} from './info/InfoTab';
import {MetadataTab} from './metadata/MetadataTab';
import {ObjectsTab} from './objects/ObjectsTab';
import {QualityTab} from './quality/QualityTab';
import {TextTab} from './text/TextTab';
import {UnfinishedStep} from './UnfinishedStep';
import type {ReportView} from './useReportView';

interface TabContentProps {
  analysis: Analysis;
  report: Report;
  view: ReportView;
  image: SkImage | null;
  filter: FilterSelection | null;
}

export const TabContent = ({
  analysis,
  report,
  view,
  image,
  filter,
}: TabContentProps) => {
  const {tab} = view;
  const {
    imageInfo,
    detections,
    textBlocks,
    swatches,
    histogram,
    quality,
    exif,
  } = report;

  if (tab === 'info' && imageInfo) {
    return <InfoTab imageInfo={imageInfo} />;
  }
  if (tab === 'objects' && detections) {
    return <ObjectsTab detections={detections} view={view} />;
  }
  if (tab === 'text' && textBlocks) {
    return <TextTab blocks={textBlocks} view={view} />;
  }
  if (tab === 'color' && swatches && histogram) {
    return (
      <ColorTab
        swatches={swatches}
        histogram={histogram}
        image={image}
        filter={filter}
        onPickColor={view.scrollToPhoto}
      />
    );
  }
  if (tab === 'quality' && quality) {
    return <QualityTab quality={quality} view={view} />;
  }
  if (tab === 'metadata' && exif) {
    return <MetadataTab analysis={analysis} exif={exif} />;
  }
  return <UnfinishedStep analysis={analysis} step={tab} />;
};
