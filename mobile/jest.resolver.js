const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Metro loads Gesture Handler from its source. In its compiled build, Babel cannot tell which callbacks are worklets.
function packageFilter(manifest) {
  return { ...manifest, main: manifest['react-native'] ?? manifest.main };
}

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.startsWith('react-native-gesture-handler') ? { ...options, packageFilter } : options,
  );
