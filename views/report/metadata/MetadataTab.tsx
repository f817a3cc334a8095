import {View} from 'react-native';
import {
  describeCapture,
  describePosition,
} from '../../../analysis/format/properties';
import {mayHaveHiddenLocation} from '../../../analysis/metadata/hiddenLocation';
import type {ExifData} from '../../../analysis/metadata/types';
import type {Analysis} from '../../../analysis/types';
import {LinkRow} from '../../../components/forms/LinkRow';
import {Row} from '../../../components/forms/Row';
import {RowGroup} from '../../../components/forms/RowGroup';
import {SectionTitle} from '../../../components/forms/SectionTitle';
import {useNavigator} from '../../../helpers/navigation';
import {PropertyTable} from '../PropertyTable';
import {PropertyTiles} from '../PropertyTiles';
import {strings} from '../strings';
import {PrivacyCard} from './PrivacyCard';

interface MetadataTabProps {
  analysis: Analysis;
  exif: ExifData;
}

export const MetadataTab = ({analysis, exif}: MetadataTabProps) => {
  const {openScreen} = useNavigator();
  const {camera, exposure, lens, date} = describeCapture(exif);
  const position = describePosition(exif);
  const isLocationHidden = mayHaveHiddenLocation(analysis, exif);
  const browseLabel = strings.metadata.formatBrowseTags(
    Object.keys(exif.allTags).length,
  );

  return (
    <>
      <PrivacyCard
        analysisId={analysis.id}
        disclosures={exif.disclosures}
        isLocationHidden={isLocationHidden}
      />
      <PropertyTable title={strings.metadata.camera} properties={camera} />
      <View>
        <SectionTitle title={strings.metadata.exposure} />
        <PropertyTiles properties={exposure} />
      </View>
      <PropertyTable title={strings.metadata.lens} properties={lens} />
      <PropertyTable title={strings.metadata.date} properties={date} />
      {position.length > 0 ? (
        <PropertyTable title={strings.metadata.gps} properties={position} />
      ) : (
        <RowGroup title={strings.metadata.gps}>
          <Row
            labelColor="textSecondary"
            label={
              isLocationHidden
                ? strings.metadata.hiddenLocation
                : strings.metadata.noLocation
            }
          />
        </RowGroup>
      )}
      <RowGroup title={strings.metadata.allTags}>
        <LinkRow
          label={browseLabel}
          onPress={() =>
            openScreen({name: 'AllTags', props: {analysisId: analysis.id}})
          }
        />
      </RowGroup>
    </>
  );
};
