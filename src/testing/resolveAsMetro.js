const resolve = require('react-native-worklets/jest/resolver.js');

// Their compiled copies hold worklets that the Babel plugin no longer recognises. Metro takes their source.
const FROM_SOURCE = /^(react-native-gesture-handler|@gorhom\/bottom-sheet)/;

const withSourceAsMain = (manifest) => ({ ...manifest, main: manifest['react-native'] ?? manifest.main });

module.exports = (request, options) =>
  resolve(request, FROM_SOURCE.test(request) ? { ...options, packageFilter: withSourceAsMain } : options);
