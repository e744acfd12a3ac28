const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer } = require('babel-jest');

module.exports.createTransformer = ({ platform }) => ({
  ...createTransformer({ caller: { name: 'metro', bundler: 'metro', platform } }),
  // The usual key holds the checkout's path, so that every fresh one would compile React Native again.
  getCacheKey: createCacheKeyFunction([__filename, 'babel.config.js', 'package-lock.json'], [platform]),
});
