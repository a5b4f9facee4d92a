import { collection } from 'firebase/firestore';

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
import { callFunction } from './request';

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
