import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  startCountdown(durationSeconds: number): void;
}

/** Counts toward a deadline, so it stays right while the user is away in their messages. */
export function useCountdown(): Countdown {
  const [{ deadlineMs, nowMs }, setTimes] = useState({ deadlineMs: 0, nowMs: 0 });
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTimes({ deadlineMs, nowMs: Date.now() }), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, deadlineMs]);

  return {
    remainingSeconds: isRunning ? Math.ceil((deadlineMs - nowMs) / SECOND_MS) : 0,
    startCountdown: (durationSeconds) =>
      setTimes({ deadlineMs: Date.now() + durationSeconds * SECOND_MS, nowMs: Date.now() }),
  };
}
