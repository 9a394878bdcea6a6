export abstract class Clock {
  abstract getCurrentDate(): Date;
}

export const systemClock: Clock = { getCurrentDate: () => new Date() };
