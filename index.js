// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createAppConfig } from './src/services/native/appConfig';
import { createNativeServices } from './src/services/native/nativeServices';

const config = createAppConfig(Config);
const services = createNativeServices();

function Root() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent(appName, () => Root);
