import pLimit from 'p-limit';
import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

const unanswered = new WeakMap<Transaction, Promise<unknown>[]>();

export const isPipelined = (transaction?: Transaction): boolean => !!transaction && unanswered.has(transaction);

/** Waits for a statement's answer, or in a pipeline only until it is sent, or has failed to be. */
export function untilSent(answer: Promise<unknown>, transaction?: Transaction): Promise<unknown> {
  const answers = transaction && unanswered.get(transaction);
  if (!answers) return answer;
  answers.push(answer);
  // Sequelize sends a statement some promise steps after it is begun, and a tick comes after all of those.
  return Promise.race([answer, new Promise((resolve) => process.nextTick(resolve))]);
}

export interface Work<Found, Result> {
  /** May lock rows, and changes none. */
  read(transaction: Transaction): Promise<Found>;
  write(found: Found, transaction: Transaction): Promise<Result>;
}

/**
 * Transactions that follow each other on one connection, with as little waiting as can be. Nothing waits for the answer
 * to a `send`, each commit begins the next transaction, and that one's reads go out before the commit is answered.
 * PostgreSQL still runs it all in order, and keeps the statements' plans.
 */
export class Pipeline {
  private readonly inTurn = pLimit(1);
  private open: { transaction: Transaction; begun?: Promise<unknown> } | undefined;
  private underWay = 0;

  constructor(private readonly db: Sequelize) {}

  /** Resolves once the work is committed. */
  async transact<Found, Result>(work: Work<Found, Result>): Promise<Result> {
    const answers: Promise<unknown>[] = [];
    this.underWay += 1;
    try {
      // A statement that failed is the cause of whatever failed behind it, and turns the commit into a rollback.
      return await this.inTurn(() => this.sendAll(work, answers)).finally(() => Promise.all(answers));
    } finally {
      this.underWay -= 1;
      setImmediate(() => this.underWay === 0 && this.release());
    }
  }

  private async sendAll<Found, Result>(work: Work<Found, Result>, answers: Promise<unknown>[]): Promise<Result> {
    const open = (this.open ??= { transaction: await this.db.transaction() });
    const { transaction } = open;
    unanswered.set(transaction, answers);
    try {
      const found = await work.read(transaction);
      // A commit that fails begins no transaction, and each write would then be committed by itself.
      await open.begun;
      const result = await work.write(found, transaction);
      answers.push((open.begun = this.db.query('commit and chain', { type: QueryTypes.SELECT, transaction })));
      return result;
    } catch (error) {
      await this.release();
      throw error;
    }
  }

  private async release(): Promise<void> {
    const { open } = this;
    this.open = undefined;
    // Should this fail, Sequelize drops the connection, which ends the transaction as well.
    await open?.transaction.rollback().catch(() => undefined);
  }
}
