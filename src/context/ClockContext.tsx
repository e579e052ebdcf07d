import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { convertToLocalDate } from '../domain/dates';
import { subscribeToForeground } from '../utils/foreground';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const TICK_INTERVAL_MS = 60_000;

const NowContext = createContext<Date | null>(null);
const TodayContext = createContext<string | null>(null);

export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    const interval = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(() => setNow(clock.getNow()));
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock]);

  return (
    <NowContext value={now}>
      <TodayContext value={convertToLocalDate(now)}>{children}</TodayContext>
    </NowContext>
  );
}

/** The time for rendering. It updates every minute and when the app returns to the foreground. */
export function useNow(): Date {
  return useRequiredContext(NowContext, 'NowContext');
}

/** Today's local date, `YYYY-MM-DD`. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}
