import { Type, type Static } from 'typebox';
import { closed, Id, Locale, Plan, Timestamp } from '../common';
import { route } from '../route';

export const Email = Type.String({
  maxLength: 254,
  pattern: '^\\s*[^\\s@<>(),;:"\\\\\\[\\]]+@[^\\s@<>(),;:"\\\\\\[\\].]+(\\.[^\\s@<>(),;:"\\\\\\[\\].]+)+\\s*$',
});
export const MIN_PASSWORD_LENGTH = 8;
export const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: 200 });
const Password = Type.String({ minLength: 1, maxLength: 200 });
export const MailCode = Type.String({
  pattern: '^\\s*\\d{4}[\\s-]?\\d{4}\\s*$',
  description: 'The eight digits from the mail',
});

export const User = Type.Object({
  id: Id,
  email: Type.String(),
  plan: Plan,
  locale: Locale,
  pushEnabled: Type.Boolean(),
  weeklyDigest: Type.Boolean(),
  mayAddDomains: Type.Boolean({ description: 'False for someone who came by invitation, while sign-up is closed' }),
  createdAt: Timestamp,
});
export type User = Static<typeof User>;

export const SignIn = Type.Object({ token: Type.String(), user: User });
export type SignIn = Static<typeof SignIn>;

export const LinkToken = Type.String({ minLength: 1, maxLength: 200 });
/** Proof that the caller reads the account's mail: the link's `token`, or `email` with `code`. */
const mailProof = {
  token: Type.Optional(LinkToken),
  email: Type.Optional(Email),
  code: Type.Optional(MailCode),
};
const MailProof = Type.Object(mailProof, closed);
export type MailProof = Static<typeof MailProof>;

const MailRequested = Type.Object({
  limitReached: Type.Boolean({
    description: "The mailbox has five unused links, so no mail is sent. A sign-up's links then set no password",
  }),
});
export type MailRequested = Static<typeof MailRequested>;
/** Without `locale`, the mail is in the account's language. */
const MailRequest = Type.Object({ email: Email, locale: Type.Optional(Locale) }, closed);

export const accountProblems = {
  invalid_credentials: 401,
  invalid_link: 401,
  sign_up_closed: 403,
} as const;

export const accountRoutes = {
  getSignInOptions: route({
    method: 'get',
    path: '/auth/options',
    summary: 'Whether this server takes sign-ups',
    access: 'public',
    response: Type.Object({ signUpOpen: Type.Boolean() }),
  }),
  signUp: route({
    method: 'post',
    path: '/auth/signup',
    summary: 'Mail a link and code that create the account once redeemed at /auth/link',
    access: 'public',
    body: Type.Object({ email: Email, password: NewPassword, locale: Type.Optional(Locale) }, closed),
    status: 202,
    response: MailRequested,
  }),
  login: route({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: Type.Object({ email: Email, password: Password }, closed),
    response: SignIn,
  }),
  requestLink: route({
    method: 'post',
    path: '/auth/link/request',
    summary: 'Mail a sign-in link and code',
    access: 'public',
    body: MailRequest,
    status: 202,
    response: MailRequested,
  }),
  getLinkOwner: route({
    method: 'post',
    path: '/auth/link/owner',
    summary: 'The address that a link was mailed to. The link stays unused',
    access: 'public',
    body: Type.Object({ token: LinkToken }, closed),
    response: Type.Object({ email: Type.String() }),
  }),
  redeemLink: route({
    method: 'post',
    path: '/auth/link',
    summary: 'Sign in with a mailed link or code',
    access: 'public',
    body: MailProof,
    response: SignIn,
  }),
  requestPasswordReset: route({
    method: 'post',
    path: '/auth/reset/request',
    summary: 'Mail a password reset link and code',
    access: 'public',
    body: MailRequest,
    status: 202,
    response: MailRequested,
  }),
  resetPassword: route({
    method: 'post',
    path: '/auth/reset',
    summary: 'Set a new password with a mailed link or code, and end every other sign-in',
    access: 'public',
    body: Type.Object({ ...mailProof, password: NewPassword }, closed),
    response: SignIn,
  }),
  logout: route({ method: 'post', path: '/auth/logout', summary: 'End this token', access: 'user', needs: 'person' }),
  getMe: route({
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    needs: 'person',
    response: User,
  }),
  updateMe: route({
    method: 'patch',
    path: '/me',
    summary: 'Change language and notification choices',
    access: 'user',
    needs: 'person',
    body: Type.Object(
      {
        locale: Type.Optional(Locale),
        pushEnabled: Type.Optional(Type.Boolean()),
        weeklyDigest: Type.Optional(Type.Boolean()),
      },
      closed,
    ),
    response: User,
  }),
  changePassword: route({
    method: 'post',
    path: '/me/password',
    summary: 'Change the password. Every token ends, and the answer holds a new one',
    access: 'user',
    needs: 'person',
    body: Type.Object({ currentPassword: Password, newPassword: NewPassword }, closed),
    response: SignIn,
  }),
  deleteMe: route({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account: the ad platforms are cleared first, then every record',
    access: 'user',
    needs: 'person',
    status: 202,
  }),
};
