const fs = require('node:fs');
const path = require('node:path');

function hasFile(relativePath) {
  return fs.existsSync(path.join(__dirname, relativePath));
}

// A platform set to null is not autolinked, so the app builds without Firebase credentials.
const firebasePlatforms = {
  ...(hasFile('android/app/google-services.json') ? {} : {android: null}),
  ...(hasFile('ios/Floorwright/GoogleService-Info.plist') ? {} : {ios: null}),
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms: firebasePlatforms},
    '@react-native-firebase/crashlytics': {platforms: firebasePlatforms},
  },
};
