import { type Role, roleSchema } from '@/domain/members/schemas';

import { type FirestoreTarget, getFirestoreTarget } from './connect-firestore';

const USAGE = `Usage: npm run role:set -- EMAIL_OR_PHONE ${roleSchema.options.join('|')}`;

interface RoleCommand {
  login: string;
  role: Role;
  target: FirestoreTarget;
}

function getTarget(environment: Partial<NodeJS.ProcessEnv>): FirestoreTarget {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = environment;
  if (Boolean(FIRESTORE_EMULATOR_HOST) !== Boolean(FIREBASE_AUTH_EMULATOR_HOST)) {
    throw new Error('Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither');
  }
  const target = getFirestoreTarget(environment);
  if (target) return target;
  throw new Error(
    'Set GCLOUD_PROJECT, and either GOOGLE_APPLICATION_CREDENTIALS or the emulator hosts. ' +
      'See docs/accounts.md.'
  );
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
