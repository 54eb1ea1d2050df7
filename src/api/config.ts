import { z } from 'zod';
import deployment from '../../deployment.json';

const firebaseOptionsSchema = z.object({
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  authDomain: z.string().optional(),
  appId: z.string().optional(),
});

const deploymentSchema = z.object({
  region: z.string().min(1),
  siteUrl: z.string().startsWith('https://').nullable(),
  firebase: firebaseOptionsSchema.nullable(),
});

export interface CloudConfig {
  firebase: z.infer<typeof firebaseOptionsSchema>;
  region: string;
  siteUrl: string;
}

/** Returns null if `settings.firebase` is null. Throws if `settings` is malformed. */
export function readCloudConfig(settings: unknown = deployment): CloudConfig | null {
  const { firebase, region, siteUrl } = deploymentSchema.parse(settings);
  if (!firebase) {
    return null;
  }
  const hostingUrl = `https://${firebase.projectId}.web.app`;
  return { firebase, region, siteUrl: siteUrl?.replace(/\/$/, '') ?? hostingUrl };
}
