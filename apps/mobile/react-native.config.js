module.exports = {
  dependencies: {
    // Its ML Kit pods have no arm64 simulator build. iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
