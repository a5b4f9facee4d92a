import { collection, doc, getDocFromServer } from 'firebase/firestore';

import { hasErrorReason } from '@/domain/core/errors';
import { type Block, blockSchema } from '@/domain/safety/blocks';
import {
  blockMemberContract,
  deleteAccountContract,
  type ReportInput,
  submitReportContract,
  unblockMemberContract,
} from '@/domain/safety/contracts';

import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { awaitRequest, callFunction } from './request';

export function getBlocksSource({ db }: FirebaseClients, userId: string): ListSource<Block> {
  return createListSource({
    key: ['blocks', userId],
    collection: collection(db, 'users', userId, 'blocks'),
    sortBy: ['createdAt', 'desc'],
    schema: blockSchema,
  });
}

export async function submitReport(firebase: FirebaseClients, input: ReportInput): Promise<void> {
  await callFunction(firebase, submitReportContract, input);
}

export async function blockMember(firebase: FirebaseClients, userId: string): Promise<void> {
  await callFunction(firebase, blockMemberContract, { userId });
}

export async function unblockMember(firebase: FirebaseClients, userId: string): Promise<void> {
  await callFunction(firebase, unblockMemberContract, { userId });
}

export async function deleteAccount(firebase: FirebaseClients): Promise<void> {
  await callFunction(firebase, deleteAccountContract, { isConfirmed: true });
}

/** Unlike `getMemberSource`, this tells a missing profile from a hidden one, which is refused. */
export async function isProfileDeleted({ db }: FirebaseClients, userId: string): Promise<boolean> {
  const ref = doc(db, 'users', userId);
  try {
    return !(await awaitRequest(getDocFromServer(ref), ref.path)).exists();
  } catch (error) {
    if (hasErrorReason(error, 'not_allowed')) return false;
    throw error;
  }
}
