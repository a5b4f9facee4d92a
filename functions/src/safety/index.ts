import { blockMember, unblockMember } from './blocks';
import { decideReportCase } from './decide-report-case';
import { deleteAccount, eraseDeletedAccount, sweepDeletedAccounts } from './delete-account';
import { removePost } from './remove-post';
import { submitReport } from './submit-report';
import { restoreMember, suspendMember } from './suspensions';
import type { Endpoint } from '../core/context';

export const safetyEndpoints: Endpoint[] = [
  submitReport,
  decideReportCase,
  removePost,
  blockMember,
  unblockMember,
  suspendMember,
  restoreMember,
  deleteAccount,
  eraseDeletedAccount,
  sweepDeletedAccounts,
];
