import { createHash } from 'node:crypto';

import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema, instantSchema } from '@/domain/core/schemas';
import { type ReportCase, reportCaseSchema } from '@/domain/moderation/report-cases';
import { type Suspension, suspensionSchema } from '@/domain/moderation/suspensions';
import { type Block, blockSchema } from '@/domain/safety/blocks';
import {
  getTargetPath,
  type Report,
  reportSchema,
  type ReportTarget,
} from '@/domain/safety/reports';

import { createConverter } from '../core/converter';

/** `accountDeletions/{sha256(userId)}`. The rules refuse the member's writes while it exists. */
const accountDeletionSchema = z.object({ userId: idSchema, requestedAt: instantSchema });
type AccountDeletion = z.infer<typeof accountDeletionSchema>;

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function getReports(db: Firestore): CollectionReference<Report> {
  return db.collection('reports').withConverter(createConverter(reportSchema));
}

export function getReportCases(db: Firestore): CollectionReference<ReportCase> {
  return db.collection('reportCases').withConverter(createConverter(reportCaseSchema));
}

/** The id is a hash, because a target's path can hold a member's id and reports outlive members. */
export function getReportCaseRef(
  db: Firestore,
  target: ReportTarget
): DocumentReference<ReportCase> {
  return getReportCases(db).doc(computeSha256(getTargetPath(target)));
}

export function getBlockRef(
  db: Firestore,
  blockerId: string,
  blockedId: string
): DocumentReference<Block> {
  return db
    .doc(`users/${blockerId}/blocks/${blockedId}`)
    .withConverter(createConverter(blockSchema));
}

export function getSuspensions(db: Firestore): CollectionReference<Suspension> {
  return db.collection('suspensions').withConverter(createConverter(suspensionSchema));
}

export function getAccountDeletions(db: Firestore): CollectionReference<AccountDeletion> {
  return db.collection('accountDeletions').withConverter(createConverter(accountDeletionSchema));
}

export function getAccountDeletionRef(
  db: Firestore,
  userId: string
): DocumentReference<AccountDeletion> {
  return getAccountDeletions(db).doc(computeSha256(userId));
}
