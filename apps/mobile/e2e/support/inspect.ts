import type { Page } from '@playwright/test';

/** Runs the work with all text enlarged, as the phone's setting would. Icons do not follow it. */
export async function withTextScaled<Result>(
  page: Page,
  factor: number,
  work: () => Promise<Result>
) {
  const sheet = await page.evaluateHandle((scale) => {
    const rules = new Set<string>();
    for (const node of document.querySelectorAll<HTMLElement>(
      '[dir=auto], span, input, textarea'
    )) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(node);
      if (fontFamily.includes('material')) continue;
      node.dataset.size = `${fontSize} ${lineHeight}`;
      const height = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
      rules.add(
        `[data-size="${node.dataset.size}"] { font-size: ${parseFloat(fontSize) * scale}px !important; line-height: ${height} !important }`
      );
    }
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = [...rules].join('\n');
    return style;
  }, factor);
  const result = await work();
  await sheet.evaluate((style) => style.remove());
  return result;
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

    const found: { text: string; isCut: boolean }[] = [];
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
      found.push({ text, isCut: boxes.some((box) => sticksOut(box, holder)) });
    }
    for (const node of document.querySelectorAll('[aria-label], [placeholder]')) {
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
