export abstract class Clock {
  abstract getTime(): Date;
}

export const systemClock: Clock = { getTime: () => new Date() };
