import { getCalendars, useCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PhoneSettings } from './formatters';

/** Android reports no change between 12 and 24 hours, so it is read again on each return. */
export function usePhoneCalendar(): PhoneSettings {
  const reported = useCalendars();
  const [reread, setReread] = useState({ since: reported, calendars: reported });
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (status) => {
      if (status === 'active') setReread({ since: reported, calendars: getCalendars() });
    });
    return () => foreground.remove();
  }, [reported]);

  const [{ firstWeekday, uses24hourClock }] =
    reread.since === reported ? reread.calendars : reported;
  return { weekStart: firstWeekday && firstWeekday - 1, uses24Hours: uses24hourClock };
}
