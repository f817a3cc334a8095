import {describeImageInfo} from '../../../analysis/format/properties';
import type {ImageInfo} from '../../../analysis/metadata/types';
import {PropertyTable} from '../PropertyTable';
import {PropertyTiles} from '../PropertyTiles';

interface InfoTabProps {
  imageInfo: ImageInfo;
}

export const InfoTab = ({imageInfo}: InfoTabProps) => {
  const {highlights, details} = describeImageInfo(imageInfo);
  return (
    <>
      <PropertyTiles properties={highlights} />
      <PropertyTable properties={details} />
    </>
  );
};
