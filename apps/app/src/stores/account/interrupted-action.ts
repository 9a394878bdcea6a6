import { getAccountUser } from '@/api/current-account';

let interruptedAction: (() => void) | undefined;

export function setInterruptedAction(action: () => void): void {
  interruptedAction = action;
}

/** Runs the action that led to the sign-in screen, or discards it when the user is still a guest. */
export function resumeInterruptedAction(): void {
  const action = interruptedAction;
  interruptedAction = undefined;
  if (getAccountUser()) action?.();
}
