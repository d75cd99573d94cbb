module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Jest cannot run import(), which loads the deferred screens.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } }
}
