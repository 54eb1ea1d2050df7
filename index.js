import 'intl-pluralrules';
import 'react-native-get-random-values';
import { phoneServices } from '@/services/phone';
import { registerApp } from './registerApp';

registerApp(phoneServices());
