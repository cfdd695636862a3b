import { inviteRedemptionSchema } from '@bunkside/rules/invites.js';
import {
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
  resetTokenSchema,
  staffSignInSchema,
  staffSignUpSchema,
} from '@bunkside/rules/staffAccounts.js';
import { normalizeIpAddress } from '../access/ipAddress.js';
import { parseInput } from '../http/input.js';
import { allowAccess } from '../sessions/accessRules.js';
import { createTokenResponse } from './accounts.js';
import { joinHostelStaff } from './inviteRedemption.js';
import { checkResetToken, requestPasswordReset, resetPassword } from './passwordReset.js';
import { changePassword } from './passwords.js';
import { signInAccount } from './signIn.js';
import { createAccount } from './signUp.js';

export function registerAccountRoutes(server, context) {
  server.post('/staff/signup', allowAccess('public'), async ({ body, ip }, reply) => {
    const account = await createAccount(context, {
      ...parseInput(staffSignUpSchema, body),
      ipAddress: normalizeIpAddress(ip),
    });
    return reply.status(201).send(createTokenResponse(context, account));
  });

  server.post('/staff/signin', allowAccess('public'), async ({ body, ip }) => {
    const account = await signInAccount(context, {
      ...parseInput(staffSignInSchema, body),
      ipAddress: normalizeIpAddress(ip),
    });
    return createTokenResponse(context, account);
  });

  server.post('/staff/forgot-password', allowAccess('public'), async ({ body, ip }, reply) => {
    await requestPasswordReset(context, {
      ...parseInput(resetRequestSchema, body),
      ipAddress: normalizeIpAddress(ip),
    });
    return reply.status(204).send();
  });

  // A POST, so that the token travels in the body and not in a URL.
  server.post('/staff/check-reset-link', allowAccess('public'), async ({ body }) =>
    checkResetToken(context, parseInput(resetTokenSchema, body).token),
  );

  server.post('/staff/reset-password', allowAccess('public'), async ({ body }) => {
    const account = await resetPassword(context, parseInput(passwordResetSchema, body));
    return createTokenResponse(context, account);
  });

  server.put('/me/password', allowAccess('staffAccount'), async ({ session, body }) => {
    const account = await changePassword(context, session.id, parseInput(passwordChangeSchema, body));
    return createTokenResponse(context, account);
  });

  server.post('/invites/redeem', allowAccess('staffAccount'), async ({ session, body, ip }) => {
    const { inviteCode } = parseInput(inviteRedemptionSchema, body);
    const account = await joinHostelStaff(context, {
      userId: session.id,
      inviteCode,
      ipAddress: normalizeIpAddress(ip),
    });
    return createTokenResponse(context, account);
  });
}
