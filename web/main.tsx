import { browserServices } from '@/services/browser';
import { mountApp } from './mount';

mountApp(browserServices());
