import { collection, where } from 'firebase/firestore';

import { type Comment, commentSchema } from '@/domain/comments/schemas';
import {
  decideReportCaseContract,
  removePostContract,
  restoreMemberContract,
  suspendMemberContract,
} from '@/domain/moderation/contracts';
import { type ModerationLogEntry, moderationLogEntrySchema } from '@/domain/moderation/log';
import {
  type ReportCase,
  reportCaseSchema,
  type ReportDecision,
} from '@/domain/moderation/report-cases';
import { type Suspension, suspensionSchema } from '@/domain/moderation/suspensions';
import { type Review, reviewSchema } from '@/domain/reviews/schemas';
import { type PostTarget, type Report, reportSchema } from '@/domain/safety/reports';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';
import { createListSource, type ListSource } from './list-source';
import { callFunction } from './request';

const REPORT_QUEUE_PAGE_SIZE = 10;
const CASE_REPORTS_PAGE_SIZE = 3;

export function getReportQueueSource({ db }: FirebaseClients): ListSource<ReportCase> {
  return createListSource({
    key: ['reportCases', 'open'],
    collection: collection(db, 'reportCases'),
    filters: [where('status', '==', 'open')],
    sortBy: ['openedAt', 'asc'],
    schema: reportCaseSchema,
    pageSize: REPORT_QUEUE_PAGE_SIZE,
  });
}

/** `openReportCount` is in the key so that a further report reads the list again. */
export function getCaseReportsSource(
  { db }: FirebaseClients,
  { id, openedAt, openReportCount }: ReportCase
): ListSource<Report> {
  return createListSource({
    key: ['reports', id, openedAt, openReportCount],
    collection: collection(db, 'reports'),
    filters: [where('caseId', '==', id), where('status', '==', 'open')],
    sortBy: ['createdAt', 'asc'],
    schema: reportSchema,
    pageSize: CASE_REPORTS_PAGE_SIZE,
  });
}

export function getReportedCommentSource(
  firebase: FirebaseClients,
  eventId: string,
  commentId: string
): DocumentSource<Comment> {
  return createDocumentSource(firebase, ['events', eventId, 'comments', commentId], commentSchema);
}

export function getReportedReviewSource(
  firebase: FirebaseClients,
  placeId: string,
  authorId: string
): DocumentSource<Review> {
  return createDocumentSource(firebase, ['places', placeId, 'reviews', authorId], reviewSchema);
}

export function getModerationLogSource({ db }: FirebaseClients): ListSource<ModerationLogEntry> {
  return createListSource({
    key: ['moderationLog'],
    collection: collection(db, 'moderationLog'),
    sortBy: ['createdAt', 'desc'],
    schema: moderationLogEntrySchema,
  });
}

export function getSuspensionsSource({ db }: FirebaseClients): ListSource<Suspension> {
  return createListSource({
    key: ['suspensions'],
    collection: collection(db, 'suspensions'),
    sortBy: ['createdAt', 'desc'],
    schema: suspensionSchema,
  });
}

export function getSuspensionSource(
  firebase: FirebaseClients,
  userId: string
): DocumentSource<Suspension> {
  return createDocumentSource(firebase, ['suspensions', userId], suspensionSchema);
}

export async function decideReportCase(
  firebase: FirebaseClients,
  caseId: string,
  decision: ReportDecision
): Promise<void> {
  await callFunction(firebase, decideReportCaseContract, { caseId, decision });
}

export async function removePost(firebase: FirebaseClients, target: PostTarget): Promise<void> {
  await callFunction(firebase, removePostContract, { target });
}

export async function suspendMember(firebase: FirebaseClients, userId: string): Promise<void> {
  await callFunction(firebase, suspendMemberContract, { userId });
}

export async function restoreMember(firebase: FirebaseClients, userId: string): Promise<void> {
  await callFunction(firebase, restoreMemberContract, { userId });
}
