import { z } from 'zod';

import { codeSchema } from './phone-code';
import { phoneNumberSchema } from './phone-number';
import { defineContract, emptySchema } from '../core/contract';

export const requestCodeContract = defineContract({
  name: 'requestCode',
  input: z.object({ phone: phoneNumberSchema }),
  output: emptySchema,
});

export const verifyCodeContract = defineContract({
  name: 'verifyCode',
  input: z.object({ phone: phoneNumberSchema, code: codeSchema }),
  output: z.object({ customToken: z.string() }),
});
