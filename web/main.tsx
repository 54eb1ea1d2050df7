import { createBrowserServices } from '@/services/browser';
import { mountApp } from './mount';

mountApp(createBrowserServices());
