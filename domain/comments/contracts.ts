import { z } from 'zod';

import { MAX_COMMENT_LENGTH } from './schemas';
import { defineContract, emptySchema } from '../core/contract';
import { createTextSchema, idSchema } from '../core/schemas';

const commentPathSchema = z.object({ eventId: idSchema, commentId: idSchema });
export type CommentPath = z.infer<typeof commentPathSchema>;

export const postCommentContract = defineContract({
  name: 'postComment',
  input: commentPathSchema.extend({ text: createTextSchema(1, MAX_COMMENT_LENGTH) }),
  output: emptySchema,
});
export type PostCommentInput = z.input<typeof postCommentContract.input>;

export const deleteCommentContract = defineContract({
  name: 'deleteComment',
  input: commentPathSchema,
  output: emptySchema,
});
