import type {Property} from '../analysis/format/properties';
import {AppText} from './AppText';
import {CopyTarget} from './CopyTarget';
import {Row} from './forms/Row';
import {commonStrings} from './strings';

export const PropertyRow = ({label, value}: Property) => (
  <CopyTarget label={label} value={value}>
    <Row label={label} labelColor="textSecondary">
      <AppText color={value === null ? 'textSecondary' : 'textPrimary'}>
        {value ?? commonStrings.notAvailable}
      </AppText>
    </Row>
  </CopyTarget>
);
