// npm run role:set -- EMAIL ROLE: see docs/accounts.md.
import { getAuth } from 'firebase-admin/auth';

import { setRole } from '@/functions/src/accounts/set-role';

import { connectFirestore } from './connect-firestore';
import { parseRoleCommand } from './role-command';

async function main(): Promise<void> {
  const { login, role, target } = parseRoleCommand(process.argv.slice(2), process.env);
  const db = connectFirestore(target);
  try {
    const userId = await setRole({ db, auth: getAuth() }, login, role);
    console.log(`${login} (user ${userId}) is now a ${role} in project ${target.projectId}`);
  } finally {
    await db.terminate();
  }
}

main().catch((error: Error) => {
  console.error(`The role was not set: ${error.message}`);
  process.exitCode = 1;
});
