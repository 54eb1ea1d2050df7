import 'intl-pluralrules';
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { phoneServices } from '@/services/phone';
import App from './App';
import { name } from './app.json';

const services = phoneServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
