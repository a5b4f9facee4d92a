import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { toIssueError } from '@/domain/core/validation';
import { getErrorMessage } from '@/lib/error-message';

/** A form validated by the schema that the server uses, with the locale's messages. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: issue => getErrorMessage(toIssueError(issue, 'A form field is invalid')),
    }),
  });
}
