import type { Endpoint } from '../core/context';
import { deleteExpiredPhoneCodes } from './phone-codes';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export const accountEndpoints: Endpoint[] = [requestCode, verifyCode, deleteExpiredPhoneCodes];
