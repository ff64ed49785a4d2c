import * as z from 'zod';

import {
  emailSchema,
  idSchema,
  nameSchema,
  optionalLineSchema,
} from '../basics';

const enterPassword = 'Enter your password.';
const longestPassword = 1000;

export const newPasswordSchema = z
  .string(enterPassword)
  .min(8, 'Use at least 8 characters.')
  .max(longestPassword, `Use at most ${longestPassword} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string(enterPassword).min(1, enterPassword).max(longestPassword),
});
export type SignInInput = z.output<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: optionalLineSchema,
});
export type SignUpInput = z.output<typeof signUpSchema>;

export const tokenSchema = z.string().trim().min(1).max(200);

export const signInLinkMinutes = 15;
export const signInLinkRequestSchema = z.object({ email: emailSchema });

export const signInLinkSentSchema = z.object({ mailIsSetUp: z.boolean() });
export type SignInLinkSent = z.infer<typeof signInLinkSentSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: z
    .string()
    .max(longestPassword)
    .optional()
    .describe('Not needed just after signing in with a link.'),
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const profileSchema = z.object({ displayName: nameSchema });

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: nameSchema,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z
    .string()
    .optional()
    .describe('Absent when the session is kept in a cookie.'),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const membershipSchema = z.object({
  workspaceId: idSchema,
  memberId: idSchema,
  workspaceName: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const meSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  hasPassword: z.boolean(),
  mailIsSetUp: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

/** Sent by browsers, to get the refresh token as a cookie that scripts cannot read. */
export const cookieSessionHeader = 'x-session-cookie';
