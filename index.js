import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './services/phone/createPhoneServices';

const services = createPhoneServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
