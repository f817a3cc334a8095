import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Row} from '../../components/forms/Row';
import {RowGroup} from '../../components/forms/RowGroup';
import {SegmentedPicker} from '../../components/forms/SegmentedPicker';
import {SwitchRow} from '../../components/forms/SwitchRow';
import type {ExportOptions} from '../../export/types';
import {getFilter} from '../../filters/catalog';
import type {FilterSelection} from '../../filters/types';
import {SPACING} from '../../helpers/theme';
import {strings} from './strings';

interface ExportFieldsProps {
  options: ExportOptions;
  filterSelection: FilterSelection | null;
  isDisabled: boolean;
  onChange(changes: Partial<ExportOptions>): void;
}

const describeSelection = (selection: FilterSelection | null): string =>
  selection
    ? strings.describeFilter(
        getFilter(selection.filterId).name,
        selection.intensity,
      )
    : strings.noFilter;

export const ExportFields = ({
  options,
  filterSelection,
  isDisabled,
  onChange,
}: ExportFieldsProps) => (
  <View style={[styles.fields, isDisabled && styles.disabled]}>
    <RowGroup title={strings.photoSection}>
      <Row label={strings.format}>
        <SegmentedPicker
          label={strings.imageFormatGroup}
          options={strings.imageFormats}
          value={options.imageFormat}
          onChange={imageFormat => onChange({imageFormat})}
        />
      </Row>
      <SwitchRow
        label={strings.includeFilter}
        description={describeSelection(filterSelection)}
        value={options.applyFilter && filterSelection !== null}
        isDisabled={filterSelection === null}
        onChange={applyFilter => onChange({applyFilter})}
      />
    </RowGroup>
    <RowGroup title={strings.privacySection}>
      <SwitchRow
        label={strings.stripGps}
        description={strings.stripGpsDescription}
        value={options.stripGps}
        onChange={stripGps => onChange({stripGps})}
      />
    </RowGroup>
    <RowGroup title={strings.reportSection}>
      <Row label={strings.format}>
        <SegmentedPicker
          label={strings.reportFormatGroup}
          options={strings.reportFormats}
          value={options.reportFormat}
          onChange={reportFormat => onChange({reportFormat})}
        />
      </Row>
    </RowGroup>
    <AppText variant="caption" color="textSecondary" style={styles.footnote}>
      {strings.footnote}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  fields: {gap: SPACING.md},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
  footnote: {paddingHorizontal: SPACING.xs},
});
