import { useEffect, useState } from 'react';

const RESEND_DELAY_SECONDS = 30;

function getDeadline(): number {
  return Date.now() + RESEND_DELAY_SECONDS * 1000;
}

/** Counts against a deadline, because timers stop while the user is in the mail app. */
export function useResendCountdown(): { remainingSeconds: number; restartCountdown: () => void } {
  const [deadline, setDeadline] = useState(getDeadline);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadline - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [deadline]);

  function restartCountdown(): void {
    setDeadline(getDeadline());
    setRemainingSeconds(RESEND_DELAY_SECONDS);
  }

  return { remainingSeconds, restartCountdown };
}
