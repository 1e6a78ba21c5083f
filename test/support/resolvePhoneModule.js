const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Their compiled entry points lack the worklet transform, so tests load their source. */
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', '@backpackapp-io/react-native-toast'];

function selectEntryPoint(manifest) {
    if (manifest.name === 'react-native') {
        // The preset mocks modules that the `exports` map does not list.
        return { ...manifest, exports: undefined };
    }
    return SOURCE_PACKAGES.includes(manifest.name)
        ? { ...manifest, main: manifest['react-native'] }
        : manifest;
}

module.exports = (request, options) =>
    resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
