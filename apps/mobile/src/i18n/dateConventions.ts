export type DatePattern = 'day' | 'dayWithYear' | 'fullDate' | 'month' | 'clock24';

export type DateConventions = Readonly<{
  /** Gives the names of weekdays and months. */
  momentLocale: string;
  patterns: Readonly<Record<DatePattern, string>>;
  /** Matches each duration, date and time of day, so that no line breaks inside one. */
  unbreakable: RegExp;
  /** 0 is Sunday. This and the clock apply only where the phone has no setting of its own. */
  weekStart: number;
  uses24Hours: boolean;
  /** The hour that a 12-hour clock shows just after noon and midnight. */
  twelveOClock: 0 | 12;
}>;
