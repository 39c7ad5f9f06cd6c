import * as z from 'zod';

export const balance = z.object({
  currency: z.string(),
  owedMinor: z.int().describe('Negative is credit.'),
});
export type Balance = z.infer<typeof balance>;
