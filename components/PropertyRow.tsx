import type {Property} from '../analysis/format/properties';
import {AppText} from './AppText';
import {CopyTarget} from './CopyTarget';
import {Row} from './forms/Row';
import {commonStrings} from './strings';

// A tap still copies the whole value.
const MAX_LINE_COUNT = 8;

export const PropertyRow = ({label, value}: Property) => (
  <CopyTarget label={label} value={value}>
    <Row label={label} labelColor="textSecondary">
      <AppText
        numberOfLines={MAX_LINE_COUNT}
        color={value === null ? 'textSecondary' : 'textPrimary'}>
        {value ?? commonStrings.notAvailable}
      </AppText>
    </Row>
  </CopyTarget>
);
