// Hermes has no crypto.getRandomValues, which ids are made from.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createDevice } from './src/device/native/createDevice';

const device = createDevice();

AppRegistry.registerComponent(name, () => () => <App device={device} />);
