import * as z from 'zod';
import { plainText } from '../text/tidy';
import { email } from './fields';

const MAX_PASSWORD = 128;
const SIX_DIGITS = 'Enter the six digits from the email.';

// Keyboards compose accents differently, so a password is normalised. It is never trimmed.
const anyPassword = z
  .string('Enter your password.')
  .max(MAX_PASSWORD, `Use at most ${MAX_PASSWORD} characters.`)
  .normalize('NFKC');

export const currentPassword = anyPassword.min(1, 'Enter your password.');
export const newPassword = anyPassword.min(8, 'Use at least 8 characters.');

export const registerInput = z.object({ email, password: newPassword });
export const loginInput = z.object({ email, password: currentPassword });
export const refreshInput = z.object({ refreshToken: z.string().max(200) });

export const emailInput = z.object({ email });
export const resetLinkInput = z.object({ token: z.string().max(200) });
export const resetInput = resetLinkInput.extend({ password: newPassword });
export const emailCodeInput = z.object({
  code: z
    .string(SIX_DIGITS)
    .max(40, SIX_DIGITS)
    .overwrite((typed) => plainText(typed).replace(/\D/g, ''))
    .length(6, SIX_DIGITS),
});
export const passwordChangeInput = z.object({ currentPassword, password: newPassword });

export const signInReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  practitionerId: z.guid(),
  isNew: z.boolean(),
});
export type SignInReply = z.infer<typeof signInReply>;
