module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // With the version known, Babel imports its newer helpers instead of inlining them in each file.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  // zod uses `export * as name`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Jest runs CommonJS, which has no import().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
