/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting real services. */
export const PROJECT_ID = 'demo-layerworth';

/** Without `serviceAccountId`, the Admin SDK asks the metadata server for one. */
export const ADMIN_APP_OPTIONS = {
  projectId: PROJECT_ID,
  serviceAccountId: `emulator@${PROJECT_ID}.iam.gserviceaccount.com`,
};
