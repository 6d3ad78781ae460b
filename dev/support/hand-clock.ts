import { shift, type Clock } from '../../server/src/core/clock';

/** A clock that moves only when it is told to. */
export class HandClock implements Clock {
  private time: Date;

  constructor(start: Date | string = new Date()) {
    this.time = new Date(start);
  }

  now(): Date {
    return this.time;
  }

  set(time: Date | string): void {
    this.time = new Date(time);
  }

  advance(milliseconds: number): void {
    this.time = shift(this.time, milliseconds);
  }
}
