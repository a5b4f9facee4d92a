import { deleteExpiredPhoneCodes } from './phone-codes';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';
import type { Endpoint } from '../core/context';

export const accountEndpoints: Endpoint[] = [requestCode, verifyCode, deleteExpiredPhoneCodes];
