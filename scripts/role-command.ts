import { type Role, roleSchema } from '@/domain/members/schemas';

import type { FirestoreTarget } from './import/connect-firestore';

const USAGE = `Usage: npm run role:set -- EMAIL_OR_PHONE ${roleSchema.options.join('|')}`;

interface RoleCommand {
  login: string;
  role: Role;
  target: FirestoreTarget;
}

/** Requires an explicit target, so that the Admin SDK never searches for default credentials. */
function getTarget(environment: Partial<NodeJS.ProcessEnv>): FirestoreTarget {
  const { GCLOUD_PROJECT: projectId, FIRESTORE_EMULATOR_HOST: emulatorHost } = environment;
  if (Boolean(emulatorHost) !== Boolean(environment.FIREBASE_AUTH_EMULATOR_HOST)) {
    throw new Error('Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither');
  }
  if (!projectId || !(emulatorHost || environment.GOOGLE_APPLICATION_CREDENTIALS)) {
    throw new Error(
      'Set GCLOUD_PROJECT, and either GOOGLE_APPLICATION_CREDENTIALS or the emulator hosts. ' +
        'See docs/accounts.md.'
    );
  }
  return { projectId, emulatorHost };
}

export function parseRoleCommand(
  [login, roleName, ...extraArguments]: string[],
  environment: Partial<NodeJS.ProcessEnv>
): RoleCommand {
  if (!login || !roleName || extraArguments.length > 0) throw new Error(USAGE);
  const role = roleSchema.safeParse(roleName.toLowerCase()).data;
  if (!role) throw new Error(`"${roleName}" is not a role. ${USAGE}`);
  return { login, role, target: getTarget(environment) };
}
