import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/forms/RowGroup';
import {ScrollingPage} from '../../components/ScrollingPage';
import {SPACING} from '../../helpers/theme';
// `npm run licenses` generates this file.
import packageLibraries from './libraries.json';
import {type Library, LibraryRow} from './LibraryRow';
import {strings} from './strings';

/** Linked into the phone builds, and absent from package.json. */
const NATIVE_LIBRARIES: Library[] = [
  {name: 'AndroidX (Android)', license: 'Apache-2.0'},
  {name: 'Hermes', license: 'MIT'},
  {name: 'ML Kit (Android)', license: 'ML Kit Terms of Service'},
  {name: 'Skia', license: 'BSD-3-Clause'},
];

const renderRow = (library: Library) => (
  <LibraryRow key={library.name} {...library} />
);

export const LicensesScreen = () => (
  <ScrollingPage>
    <AppText color="textSecondary" style={styles.introduction}>
      {strings.introduction}
    </AppText>
    <RowGroup title={strings.packagesSection}>
      {packageLibraries.map(renderRow)}
    </RowGroup>
    <RowGroup title={strings.nativeSection}>
      {NATIVE_LIBRARIES.map(renderRow)}
    </RowGroup>
  </ScrollingPage>
);

const styles = StyleSheet.create({
  introduction: {paddingHorizontal: SPACING.xs},
});
