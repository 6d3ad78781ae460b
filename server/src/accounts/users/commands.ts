import { Email, LOCALES, MIN_PASSWORD_LENGTH, NewPassword, PLANS, type Plan } from '@clickweir/contract';
import { Argument, Option, type Command } from 'commander';
import { text } from 'node:stream/consumers';
import type { Dependencies } from '../../core/dependencies';
import { matches } from '../../core/http/validate';
import type { WithDependencies } from '../../core/module';
import { requestChallenge } from './challenge-mail';
import { canonicalEmail, findUserByEmail, users, type UserRow } from './model';
import { hashPassword } from './passwords';

type NewUser = Pick<UserRow, 'plan' | 'locale'> & { password?: string };

export async function createUser(
  { db, clock }: Dependencies,
  email: string,
  { password, ...choices }: NewUser,
): Promise<void> {
  if (!matches(Email, email)) throw new Error(`"${String(email)}" is not an e-mail address.`);
  if (password !== undefined && !matches(NewPassword, password)) {
    throw new Error(`The password on standard input must have ${MIN_PASSWORD_LENGTH} to 200 characters.`);
  }
  if (await findUserByEmail(db, email)) throw new Error(`${email} already has an account.`);
  const passwordHash = password === undefined ? null : await hashPassword(password);
  await users(db).create({ ...choices, email: canonicalEmail(email), passwordHash, createdAt: clock.now() });
}

async function changeUser({ db }: Dependencies, email: string, change: Partial<UserRow>): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  if (!user) throw new Error(`${email} has no account.`);
  await users(db).update(change, { where: { id: user.id } });
  return user;
}

export function accountCommands(program: Command, withDependencies: WithDependencies): void {
  const newUserCommand = (name: string): Command =>
    program
      .command(`${name} <email>`)
      .addOption(new Option('--plan <plan>').choices(PLANS).default('free'))
      .addOption(new Option('--locale <locale>').choices(LOCALES).default('en'));

  newUserCommand('user:create')
    .description('make a confirmed user; the password comes on standard input')
    .action((email: string, choices: NewUser) =>
      withDependencies(async (deps) => {
        if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D.');
        const password = (await text(process.stdin)).replace(/\r?\n$/, '');
        await createUser(deps, email, { ...choices, password });
        console.log(`Created ${email} on the ${choices.plan} plan.`);
      }),
    );

  newUserCommand('user:invite')
    .description('make a user, and have the running server mail them a link to choose a password')
    .action((email: string, choices: NewUser) =>
      withDependencies(async (deps) => {
        await createUser(deps, email, choices);
        await requestChallenge(deps, { purpose: 'reset', email });
        console.log(`Invited ${email}. After 15 minutes they need "Forgot password" for a new link.`);
      }),
    );

  program
    .command('user:plan <email>')
    .addArgument(new Argument('<plan>').choices(PLANS))
    .description("set a user's plan")
    .action((email: string, plan: Plan) =>
      withDependencies(async (deps) => {
        const user = await changeUser(deps, email, { plan });
        console.log(`${user.email} is on the ${plan} plan.`);
      }),
    );

  program
    .command('user:allow-domains <email>')
    .description('let someone who came by invitation add domains while sign-up is closed')
    .action((email: string) =>
      withDependencies(async (deps) => {
        const user = await changeUser(deps, email, { cameByInvitation: false });
        console.log(`${user.email} may add domains.`);
      }),
    );
}
