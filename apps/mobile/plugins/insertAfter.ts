/** Inserts once, and fails the build if the template no longer has the anchor. */
export function insertAfter(source: string, anchor: string, addition: string): string {
  if (!source.includes(anchor)) throw new Error(`The native template has no ${anchor}`);
  return source.includes(addition) ? source : source.replace(anchor, anchor + addition);
}
