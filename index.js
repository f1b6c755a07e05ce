// First, because it installs the standard URL and TextDecoder that other modules expect.
import 'expo';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createPhoneServices} from './src/adapters/phoneServices';

const services = createPhoneServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
