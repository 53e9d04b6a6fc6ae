import { AppRegistry } from 'react-native';

import App from '../../App';
import { name as appName } from '../../app.json';
import device from './device';

// A phone has its fonts before the first frame, and offline.
await Promise.all([...document.fonts].map(font => font.load()));

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { device, apiUrl: `${window.location.origin}/api` },
});
