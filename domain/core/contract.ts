import { z } from 'zod';

/** The name and schemas of one callable function, shared by the app and the server. */
export interface Contract<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  name: string;
  input: Input;
  output: Output;
  /** Overrides the default request timeout, for uploads and other long calls. */
  timeoutMs?: number;
}

export function defineContract<Input extends z.ZodType, Output extends z.ZodType>(
  contract: Contract<Input, Output>
): Contract<Input, Output> {
  return contract;
}

export const emptySchema = z.object({});
