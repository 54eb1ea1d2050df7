import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { createProductionServices } from './services';

module.exports = createFunctions(initializeApp(), createProductionServices());
