import { LineBreaker } from 'linebreak';

import { i18nFor } from '../../test-utils/i18n';
import { parseDuration } from '../../validation/duration';
import { LANGUAGE_CODES } from '../languages';
import { joined, splitUnbreakable } from '../unbreakable';

/** Where Unicode's line breaking rules, which both phones follow, allow a break inside the text. */
function breaksIn(text: string) {
  const breaker = new LineBreaker(text);
  const positions = [];
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak())
    positions.push(next.position);
  return positions.filter((position) => position < text.length);
}

describe.each(LANGUAGE_CODES)('in %s', (language) => {
  const { t, format } = i18nFor(language, { uses24Hours: false });
  const durations = [
    format.duration(17_100),
    format.duration(2700),
    format.duration(7200),
    format.total(28_800),
  ];
  const dates = [format.day('2026-12-30', '2026-12-31'), format.day('2026-12-30', '2027-01-01')];

  test.each([...durations, ...dates, format.clock('14:05')])(
    'no line breaks inside %s',
    (value) => {
      const sentence = t('common.labelled', { label: t('field.time'), value });
      const shown = splitUnbreakable(sentence, language).map((piece, index) =>
        index % 2 ? joined(piece) : piece
      );
      const inside = shown.join('').slice(sentence.indexOf(value));
      expect(breaksIn(inside)).toEqual([]);
      expect(inside.replace(/\u2060/g, '').replace(/\u00a0/g, ' ')).toBe(value);
    }
  );

  test('a joined duration can be pasted back', () => {
    expect(parseDuration(joined(durations[0]!))).toEqual({ ok: true, value: 17_100 });
  });
});

test('without the joiners, a phone may break there', () => {
  expect(breaksIn('2026年12月30日')).not.toEqual([]);
});
