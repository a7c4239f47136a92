import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { DateRange } from '../domain/localDate';
import { useStores } from './useStores';

/** Extends calendar sync to the end of `range` while the screen is focused. */
export function useVisibleCalendarRange({ startDate, endDate }: DateRange): void {
  const { calendar } = useStores();
  useFocusEffect(
    useCallback(() => {
      calendar.setVisibleRange({ startDate, endDate });
      return () => calendar.setVisibleRange(null);
    }, [calendar, startDate, endDate]),
  );
}
