import type { Page } from '@playwright/test';
import range from 'lodash/range';

import { MAX_SCALE } from '../../src/theme/metrics';

/** Enlarges text as the phone's setting would: not icons, and no text past its own limit. */
export function scaleText(page: Page, scale: number, { obeysLimits = true } = {}) {
  const limits = obeysLimits ? Object.values(MAX_SCALE).filter((limit) => limit < scale) : [];
  const rules = [null, ...limits].flatMap((limit) =>
    ['font-size', 'line-height'].flatMap((name) =>
      range(10, 50).map((px) => {
        const text = `[style*="${name}: ${px}px"]:not([style*="material"])`;
        const selector = limit ? `${text}[data-max-scale="${limit}"]` : text;
        return `${selector} { ${name}: ${px * (limit ?? scale)}px !important }`;
      })
    )
  );
  return page.evaluate(
    (css) => {
      const sheet = document.getElementById('scale') ?? document.createElement('style');
      document.head.append(Object.assign(sheet, { id: 'scale', textContent: css }));
    },
    scale === 1 ? '' : rules.join('\n')
  );
}

/** Makes each word on the screen 40% longer, as another language might. */
export function lengthenWords(page: Page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement!.matches('span, textarea, script, style')) continue;
      node.textContent = node.textContent!.replace(
        /\b[A-Z]?[a-z]{2,}\b/g,
        (word) => word + 'e'.repeat(Math.round(word.length * 0.4))
      );
    }
  });
}

/** The durations, dates, times of day and short keys that a line break runs through. */
export function brokenValues(page: Page) {
  return page.evaluate(() => {
    // Written apart from the catalogues' own patterns, so that a gap in those shows.
    const VALUE =
      /(?:\d+ ?(?:[hm]\b|[年月日]|時間|小[时時]|分[钟鐘]?) ?)+(?:[周週].|\(.\))?(?<! )|(?:[上下]午|午[前後])?\d+:\d\d(?: [AP]M)?|\w{3}, \w{3} \d+(?:, \d{4})?|\b[A-Z]{2,8}-\d{1,5}\b/g;
    return [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].flatMap((element) => {
      const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
      const boxes: DOMRect[] = [];
      while (walker.nextNode()) {
        for (let index = 0; index < walker.currentNode.textContent!.length; index += 1) {
          const character = document.createRange();
          character.setStart(walker.currentNode, index);
          character.setEnd(walker.currentNode, index + 1);
          boxes.push(character.getBoundingClientRect());
        }
      }
      return [...element.textContent!.matchAll(VALUE)]
        .filter(
          ({ index, 0: value }) =>
            boxes[index + value.length - 1]!.top > boxes[index]!.bottom - 8 &&
            boxes[index]!.width > 0
        )
        .map(([value]) => value);
    });
  });
}

/** The texts of the front screen and its sheet, and whether each is cut off or sticks out. */
export function inspectTexts(page: Page) {
  return page.evaluate(() => {
    const scrolls = (node: Element, axis: 'overflowX' | 'overflowY') =>
      /auto|scroll/.test(getComputedStyle(node)[axis]);

    function sticksOut(text: DOMRect, from: Element) {
      let isInScroller = false;
      for (
        let node: Element | null = from;
        node && node !== document.body;
        node = node.parentElement
      ) {
        if (scrolls(node, 'overflowX')) return false;
        isInScroller ||= scrolls(node, 'overflowY');
        const box = node.getBoundingClientRect();
        if (box.width === 0) continue;
        if (text.left < box.left - 1 || text.right > box.right + 1) return true;
        // A font's own box can be a little taller than its line.
        const isClipping = getComputedStyle(node).overflowY === 'hidden';
        if (isClipping && !isInScroller && text.bottom > box.bottom + 4) return true;
      }
      return false;
    }

    const found: { text: string; isCut: boolean; mayBeCut?: boolean }[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const holder = walker.currentNode.parentElement!;
      const isShown = holder.checkVisibility({ opacityProperty: true });
      if (!isShown || getComputedStyle(holder).fontFamily.includes('material')) continue;
      const text = walker.currentNode.textContent!;
      // Word by word, since a space or a full stop at a line's end may hang outside it.
      const boxes = [...text.matchAll(/[^\s。、，]+/g)].map(({ index, 0: word }) => {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        return range.getBoundingClientRect();
      });
      const { textOverflow } = getComputedStyle(holder);
      const isCut = boxes.some((box) => sticksOut(box, holder));
      found.push({ text, isCut, mayBeCut: textOverflow === 'ellipsis' });
    }
    // A longer value may scroll in its input. One as short as a length must be seen whole.
    for (const input of document.querySelectorAll('input')) {
      const isCut = input.value.length <= 12 && input.scrollWidth > input.clientWidth + 1;
      if (isCut && input.checkVisibility()) found.push({ text: input.value, isCut });
    }
    for (const node of document.querySelectorAll('[aria-label], [placeholder]')) {
      if (!node.checkVisibility()) continue;
      found.push({
        text: `${node.ariaLabel ?? ''} ${node.getAttribute('placeholder') ?? ''}`,
        isCut: false,
      });
    }
    return found;
  });
}

export async function seriousAccessibilityFaults(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const { violations } = await page.evaluate(() =>
    (window as any).axe.run({ resultTypes: ['violations'] })
  );
  return violations
    .filter(({ impact }: any) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }: any) => nodes.map(({ html }: any) => `${id}: ${html.slice(0, 200)}`));
}
