import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SPACING} from '../../helpers/theme';

export interface Library {
  name: string;
  license: string;
  /** Absent if the library's license file has no copyright line. */
  copyright?: string;
}

export const LibraryRow = ({name, license, copyright}: Library) => (
  <View accessible style={styles.row}>
    <AppText>{name}</AppText>
    <AppText variant="caption" color="textSecondary">
      {copyright ? `${license} · ${copyright}` : license}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.md},
});
