const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, sourceExts } = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  transformer: { babelTransformerPath: require.resolve('./scripts/viewerTransformer') },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'html'),
    sourceExts: [...sourceExts, 'html'],
  },
});
