import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/createFunctions';
import { ADMIN_APP_OPTIONS } from './project';

const app = initializeApp(ADMIN_APP_OPTIONS);

module.exports = createFunctions(app, {});
