/** iOS has a system family for each language. */
export const FONT_FILES: Record<string, number> = {};
