module.exports = {
  dependencies: {
    // iOS has its own share extension, in ios/TolkaShareExtension.
    'react-native-share-menu': { platforms: { ios: null } },
  },
};
