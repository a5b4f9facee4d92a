import { collection, where } from 'firebase/firestore';

import {
  type CommentPath,
  deleteCommentContract,
  postCommentContract,
  type PostCommentInput,
} from '@/domain/comments/contracts';
import { type Comment, commentSchema } from '@/domain/comments/schemas';

import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

/** The comments that anyone can read, newest first. */
export function getCommentsSource({ db }: FirebaseClients, eventId: string): ListSource<Comment> {
  return createListSource({
    key: ['comments', eventId, 'visible'],
    collection: collection(db, 'events', eventId, 'comments'),
    filters: [where('status', '==', 'visible'), where('isHidden', '==', false)],
    sortBy: ['createdAt', 'desc'],
    schema: commentSchema,
  });
}

/** The author's own comments that reports have hidden from everyone else. */
export function getHiddenCommentsSource(
  { db }: FirebaseClients,
  eventId: string,
  authorId: string
): ListSource<Comment> {
  return createListSource({
    key: ['comments', eventId, 'hidden', authorId],
    collection: collection(db, 'events', eventId, 'comments'),
    filters: [
      where('authorId', '==', authorId),
      where('status', '==', 'visible'),
      where('isHidden', '==', true),
    ],
    sortBy: ['createdAt', 'desc'],
    schema: commentSchema,
  });
}

export async function postComment(
  firebase: FirebaseClients,
  input: PostCommentInput
): Promise<void> {
  await callFunction(firebase, postCommentContract, input);
}

export async function deleteComment(firebase: FirebaseClients, path: CommentPath): Promise<void> {
  await callFunction(firebase, deleteCommentContract, path);
}
