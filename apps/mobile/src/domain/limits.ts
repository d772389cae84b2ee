/** Input past one of these is refused at once. docs/usage.md lists them. */
export const LIMITS = {
  timeText: 60,
  pastedLink: 2000,
  token: 1000,
  summary: 255,
  longText: 32767,
  keyword: 200,
  account: 255,
  favorites: 500,
  searchResults: 2000,
  issuesInPeriod: 2000,
  pages: 1000,
} as const;

export const LONGEST_ENTRY_MINUTES = 24 * 60;
