import { doc } from 'firebase/firestore/lite';

import { releasePushTokenContract } from '@/domain/notifications/contracts';
import type { Device } from '@/domain/notifications/schemas';

import type { FirebaseClients } from './firebase';
import { callFunction, commitWrites } from './request';

/** Auth restores its session asynchronously, which a start in the background must wait for. */
export async function waitForUserId({ auth }: FirebaseClients): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}

export async function saveDevice(
  firebase: FirebaseClients,
  userId: string,
  deviceId: string,
  device: Device
): Promise<void> {
  const ref = doc(firebase.liteDb, 'users', userId, 'devices', deviceId);
  await commitWrites(firebase, ref.path, transaction => transaction.set(ref, device));
}

export async function releasePushToken(
  firebase: FirebaseClients,
  pushToken: string
): Promise<void> {
  await callFunction(firebase, releasePushTokenContract, { pushToken });
}
