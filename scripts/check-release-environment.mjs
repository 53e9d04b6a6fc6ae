// Fails a release build whose environment is incomplete. Gradle and Xcode run it.
const REQUIRED_VARIABLES = {
  android: [
    'API_URL',
    'GOOGLE_MAPS_ANDROID_API_KEY',
    'ANDROID_KEYSTORE_PATH',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ],
  ios: ['API_URL', 'GOOGLE_MAPS_IOS_API_KEY'],
};

const platform = process.argv[2];
const apiUrl = process.env.API_URL;

const errors = REQUIRED_VARIABLES[platform]
  .filter(name => !process.env[name]?.trim())
  .map(name => `${name} is not set`);
if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
  errors.push(`API_URL=${apiUrl} is not an https:// URL`);
}

// Xcode lists output that starts with "error:" among the build's issues.
errors.forEach(message => console.error(`error: ${message}; see docs/releasing.md`));
process.exitCode = errors.length === 0 ? 0 : 1;
