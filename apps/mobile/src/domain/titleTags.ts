import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

const TAG = /\s*(?:【[^】]*】|\[[^\]]*\]|［[^］]*］|〔[^〕]*〕)\s*/g;
const LEADING_TAGS = new RegExp(`^(?:${TAG.source})+`);

function leadingTags(title: string): string[] {
  return uniq((LEADING_TAGS.exec(title)?.[0].match(TAG) ?? []).map((tag) => tag.trim()));
}

/** Leaves out of each title the leading tags that another has too, so that its start tells it apart. */
export function withoutSharedTags(titles: readonly string[]): string[] {
  const uses = countBy(titles.flatMap(leadingTags));
  const ifOwn = (tag: string): string => (uses[tag.trim()] === 1 ? tag.trimStart() : '');
  return titles.map(
    (title) => title.replace(LEADING_TAGS, (tags) => tags.replace(TAG, ifOwn)) || title
  );
}
