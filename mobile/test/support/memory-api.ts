import { randomUUID } from 'node:crypto';
import { PROBLEM_STATUS, routes, type Plan, type ProblemCode, type RouteName } from '@clickweir/contract';
import cloneDeep from 'lodash/cloneDeep';
import { failed, type Api } from '@/services/api';
import { memoryRoutes } from './memory-routes';
import { sample, seedRecords } from './records';

export const PASSWORD = 'in-memory password';

/** `answer_lost` does the work and then drops the connection. `nonsense` answers outside the contract. */
type Fault = ProblemCode | 'offline' | 'answer_lost' | 'nonsense';

const refusal = (code: ProblemCode) =>
  failed(code, { type: 'about:blank', title: code, status: PROBLEM_STATUS[code], code });

/** A small server in memory, behind the app's API interface. Routes without records answer with empty figures. */
export class MemoryApi implements Api {
  /** By route, or `all`. */
  faults: Partial<Record<RouteName | 'all', Fault>> = {};
  delays: Partial<Record<RouteName, number>> = {};
  calls = [];
  signIns = new Map();
  private users = [];
  private firstAnswers = new Map();

  addUser(email: string, plan: Plan = 'enterprise') {
    this.users.push(seedRecords(email, plan));
    return this.users.at(-1);
  }

  signIn(records) {
    const token = randomUUID();
    this.signIns.set(token, { records, pushToken: null });
    return { token, user: { ...records.user } };
  }

  callsTo(...names: RouteName[]) {
    return this.calls.filter(({ name }) => names.includes(name));
  }

  pushTokens() {
    return [...this.signIns.values()].flatMap(({ pushToken }) => pushToken ?? []);
  }

  async call({ name, input }, { token, idempotencyKey }) {
    this.calls.push({ name, input, token, idempotencyKey, at: Date.now() });
    const fault = this.faults[name] ?? this.faults.all;
    if (fault === 'offline') return failed(fault);
    if (fault === 'nonsense') return { ok: true, data: { items: 'none' } };
    if (fault && fault !== 'answer_lost') return refusal(fault);

    const answer = this.firstAnswers.get(idempotencyKey) ?? cloneDeep(this.answer(name, input, token));
    if (idempotencyKey && typeof answer !== 'string') this.firstAnswers.set(idempotencyKey, answer);
    if (this.delays[name]) await new Promise((resolve) => setTimeout(resolve, this.delays[name]));
    if (fault) return failed('offline');
    return typeof answer === 'string' ? refusal(answer) : { ok: true, data: answer };
  }

  private answer(name, input, token) {
    const { access, response } = routes[name];
    if (name === 'login' || name === 'redeemLink') {
      const records = this.users.find(({ user }) => user.email === input.body.email);
      if (name === 'redeemLink') return records ? this.signIn(records) : 'invalid_link';
      return records && input.body.password === (records.password ?? PASSWORD)
        ? this.signIn(records)
        : 'invalid_credentials';
    }

    const signIn = this.signIns.get(token);
    if (access !== 'public' && !signIn) return 'unauthorized';
    if (access === 'enterprise' && signIn.records.user.plan !== 'enterprise') return 'plan_required';
    if (name === 'logout' || name === 'changePassword') this.signIns.delete(token);
    if (name === 'changePassword')
      return this.signIn(Object.assign(signIn.records, { password: input.body.newPassword }));
    if (name === 'registerPushToken' || name === 'removePushToken') signIn.pushToken = input.body?.pushToken ?? null;
    if (name === 'getPushStatus' || name === 'sendTestPush')
      return { registered: !!signIn.pushToken, refusal: signIn.records.pushRefusal ?? null };
    return memoryRoutes[name]?.(signIn?.records, input) ?? (response && sample(response));
  }
}
