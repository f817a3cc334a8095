import {StyleSheet} from 'react-native';
import {SPACING} from '../../helpers/theme';
import {AppText} from '../AppText';

interface SectionTitleProps {
  title: string;
}

export const SectionTitle = ({title}: SectionTitleProps) => (
  <AppText
    variant="captionStrong"
    color="textSecondary"
    role="heading"
    style={styles.title}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
