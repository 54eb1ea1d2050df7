export const HOST = '127.0.0.1';

// The Firebase CLI picks random ports from 8000 to 8999 while it loads functions.
const BASE_PORTS = {
  app: 5173,
  builtApp: 4173,
  hub: 4400,
  logging: 4500,
  functions: 5001,
  auth: 9099,
  firestoreWebsocket: 9150,
  firestore: 9250,
  eventarc: 9299,
  tasks: 9499,
};

/** PORT_OFFSET shifts every port, so that several checkouts can run at once. */
export function getPortOffset(): number {
  return Number(process.env.PORT_OFFSET ?? 0);
}

export function getPort(name: keyof typeof BASE_PORTS, portOffset = getPortOffset()): number {
  return BASE_PORTS[name] + portOffset;
}
