// uuid needs crypto.getRandomValues, so this polyfill is imported first.
import 'react-native-get-random-values';
// A headless start renders nothing, but needs the handlers that this module registers.
import './src/device/reminders';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import device from './src/device';

// Babel inlines API_URL from the build's environment.
const apiUrl = process.env.API_URL;

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
