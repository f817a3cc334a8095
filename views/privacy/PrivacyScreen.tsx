import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/icons/Icon';
import {ScrollingPage} from '../../components/ScrollingPage';
import {SPACING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {strings} from './strings';

const SECTIONS: {icon: IconName; title: string; paragraphs: string[]}[] = [
  {icon: 'lock', ...strings.analysis},
  {icon: 'database', ...strings.storage},
  {icon: 'upload', ...strings.sharing},
  {icon: 'camera', ...strings.permissions},
  {icon: 'bar-chart', ...strings.statistics},
  {icon: 'eye', ...strings.tracking},
];

export const PrivacyScreen = () => {
  const colors = useThemeColors();
  return (
    <ScrollingPage>
      {SECTIONS.map(({icon, title, paragraphs}) => (
        <Card key={title} style={styles.card}>
          <View style={styles.header}>
            <Icon name={icon} size={20} color={colors.accent} />
            <AppText variant="headline" role="heading">
              {title}
            </AppText>
          </View>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph} color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </ScrollingPage>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
