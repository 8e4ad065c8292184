// Importing this module points the Admin SDK and the functions' parameters of this process at the dev stack.
// It must be imported before functions/src/shared/firestore.ts, which reads the environment as it loads.
import { DEV_PARAMETERS, DEV_SECRETS } from './secrets';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './settings';

Object.assign(process.env, DEV_PARAMETERS, DEV_SECRETS, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});
