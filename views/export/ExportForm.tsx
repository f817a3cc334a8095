import {ScrollView, StyleSheet} from 'react-native';
import {getFilterSelection} from '../../analysis/filterSelection';
import type {Analysis} from '../../analysis/types';
import {BottomBar} from '../../components/BottomBar';
import {ButtonRow} from '../../components/ButtonRow';
import {SPACING} from '../../helpers/theme';
import {ExportFailureSheet} from './ExportFailureSheet';
import {ExportFields} from './ExportFields';
import {ExportProgress} from './ExportProgress';
import {ExportSummary} from './ExportSummary';
import {strings} from './strings';
import {useExportForm} from './useExportForm';

interface ExportFormProps {
  analysis: Analysis;
}

export const ExportForm = ({analysis}: ExportFormProps) => {
  const form = useExportForm(analysis);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <ExportSummary analysis={analysis} options={form.options} />
        <ExportFields
          options={form.options}
          filterSelection={getFilterSelection(analysis)}
          isDisabled={form.isExporting}
          onChange={form.changeOptions}
        />
      </ScrollView>
      <BottomBar>
        {form.buildingStage && <ExportProgress stage={form.buildingStage} />}
        <ButtonRow
          buttons={[
            {
              label: strings.saveToPhotos,
              icon: 'download',
              isDisabled: form.isExporting,
              onPress: () => form.startExport('photos'),
            },
            {
              label: strings.share,
              icon: 'upload',
              variant: 'primary',
              isDisabled: form.isExporting,
              onPress: () => form.startExport('share'),
            },
          ]}
        />
      </BottomBar>
      {form.errorCode && (
        <ExportFailureSheet
          errorCode={form.errorCode}
          onClose={form.dismissError}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, gap: SPACING.md},
});
