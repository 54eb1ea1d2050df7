import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getWorkshopsCollection(firestore: Firestore) {
  return firestore.collection('workshops');
}

export function getPulseRef(workshopRef: DocumentReference) {
  return workshopRef.collection('sync').doc('pulse');
}

export function getDeviceLogRef(workshopRef: DocumentReference, deviceKey: string) {
  return workshopRef.collection('deviceLogs').doc(deviceKey);
}

export function getUserRef(firestore: Firestore, userId: string) {
  return firestore.collection('users').doc(userId);
}

export function getPurchasesCollection(firestore: Firestore) {
  return firestore.collection('purchases');
}

export function getPasskeysCollection(firestore: Firestore) {
  return firestore.collection('passkeys');
}
