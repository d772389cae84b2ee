const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.ariaLive = 'polite';
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';

export function declareLanguage(language: string, appName: string): void {
  document.documentElement.lang = language;
  document.title = appName;
}

export function announce(message: string): void {
  liveRegion.textContent = message;
}

/** A browser does not tell. */
export async function isScreenReaderOn(): Promise<boolean> {
  return false;
}
