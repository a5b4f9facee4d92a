import { useEffect } from 'react';

import { hasErrorReason } from '@/domain/core/errors';
import { logError } from '@/lib/log';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import type { FirebaseClients } from '@/services/firebase';
import { isProfileDeleted } from '@/services/safety';

import { useIsOnline } from '../core/use-connection';
import { useFirebase } from '../core/use-dependencies';
import { useLastPresent } from '../core/use-last-present';
import { useStableCallback } from '../core/use-stable-callback';
import { useOwnProfile } from '../members/use-member';
import { useUserId } from '../session/session-store';
import { useSignOut } from '../session/use-sign-out';
import { eraseLocalWalks } from '../walks/erase-local-walks';
import { listUserIds } from '../walks/walk-storage';

/** Only an account with a profile can store a walk, so a missing profile means deletion. */
async function eraseWalksOfDeletedAccounts(
  firebase: FirebaseClients,
  currentUserId: string | null
): Promise<void> {
  const signedOutIds = (await listUserIds()).filter(userId => userId !== currentUserId);
  for (const userId of signedOutIds) {
    if (await isProfileDeleted(firebase, userId)) await eraseLocalWalks(userId);
  }
}

function reportFailure(error: unknown): void {
  if (hasErrorReason(error, 'unreachable')) return;
  logError('Checking for deleted accounts failed', error);
}

/** An account in onboarding has no profile either, so only a profile that disappears counts. */
function useSignOutOnDeletion(): void {
  const firebase = useFirebase();
  const userId = useUserId();
  const signOut = useSignOut();
  const profile = useOwnProfile().data;
  const lastProfile = useLastPresent(profile);
  const hasProfileDisappeared = profile === null && lastProfile?.id === userId;

  const signOutIfDeleted = useStableCallback(async () => {
    if (!userId || !(await isProfileDeleted(firebase, userId))) return;
    await signOut();
    showToast(t('accountDeletion.deleted'));
  });
  useEffect(() => {
    if (hasProfileDisappeared) signOutIfDeleted().catch(reportFailure);
  }, [hasProfileDisappeared, signOutIfDeleted]);
}

/** Ends the session and erases the walks of an account that was deleted on another device. */
export function useDeletedAccountCleanup(): void {
  const firebase = useFirebase();
  const userId = useUserId();
  const isOnline = useIsOnline();
  useSignOutOnDeletion();

  useEffect(() => {
    if (isOnline) eraseWalksOfDeletedAccounts(firebase, userId).catch(reportFailure);
  }, [firebase, isOnline, userId]);
}
