import {StyleSheet, View} from 'react-native';
import type {Disclosure} from '../../../analysis/metadata/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/icons/Icon';
import {type ColorRole, SPACING} from '../../../helpers/theme';
import {usePhotoImport} from '../../../helpers/usePhotoImport';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {LinkButton} from '../LinkButton';
import {strings} from '../strings';
import {CleanCopyButton} from './CleanCopyButton';
import {buildPrivacySummary, type PrivacyLevel} from './privacySummary';

interface PrivacyCardProps {
  analysisId: string;
  disclosures: Disclosure[];
  isLocationHidden: boolean;
}

const LEVEL_ICONS: Record<
  PrivacyLevel,
  {name: IconName; colorRole: ColorRole}
> = {
  location: {name: 'environment', colorRole: 'warning'},
  hiddenLocation: {name: 'eye-invisible', colorRole: 'warning'},
  unreadable: {name: 'question-circle', colorRole: 'warning'},
  details: {name: 'info-circle', colorRole: 'textSecondary'},
  none: {name: 'safety', colorRole: 'success'},
};

export const PrivacyCard = ({
  analysisId,
  disclosures,
  isLocationHidden,
}: PrivacyCardProps) => {
  const colors = useThemeColors();
  const {importFromFiles} = usePhotoImport();
  const {level, title, message} = buildPrivacySummary(
    disclosures,
    isLocationHidden,
  );
  const icon = LEVEL_ICONS[level];

  return (
    <Card style={styles.card}>
      <Icon name={icon.name} size={22} color={colors[icon.colorRole]} />
      <View style={styles.body}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
        {isLocationHidden && (
          <LinkButton
            label={strings.privacy.analyzeOriginal}
            onPress={importFromFiles}
          />
        )}
        <CleanCopyButton analysisId={analysisId} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md, paddingBottom: SPACING.xs},
  body: {flex: 1},
});
