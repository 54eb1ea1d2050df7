// The entry of debug builds, named in MainApplication.kt and AppDelegate.swift.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { phoneServices } from '@/services/phone';
import { registerApp } from '../../registerApp';
import { addStandIns } from '../standIns/phone';

registerApp(addStandIns(phoneServices()));
