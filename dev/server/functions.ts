import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';
import { createLocalServices } from './localServices';
import { ADMIN_APP_OPTIONS } from './project';

const app = initializeApp(ADMIN_APP_OPTIONS);

module.exports = createFunctions(app, createLocalServices(getFirestore(app)));
