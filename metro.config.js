const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so a browser's start pays only for what Home draws.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' }
})

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 })
