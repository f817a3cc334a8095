module.exports = {
  dependencies: {
    // A peer of react-native-ui-lib that the app does not use. It declares three
    // Android packages in one entry, which breaks the generated PackageList.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
