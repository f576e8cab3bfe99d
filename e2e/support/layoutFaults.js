/** Finds text that overlaps other text, leaves its card, is cut off, is broken inside a word or is too small to read. */

/** Runs in the page, so it can use nothing from outside itself. */
function inspect(root) {
  const SLACK = 1;
  const SMALLEST_PX = 9;
  const AROUND_A_CARD = 96;
  // A line's box is taller than its letters.
  const LEADING = 0.22;

  const rectsOf = (node, from = 0, to = node.length) => {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height * LEADING,
        bottom: bottom - height * LEADING,
      }));
  };
  const overlap = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  function leavesItsBox({ node, rects }) {
    for (let box = node.parentElement; root.contains(box); box = box.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(box);
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (rects.some((rect) => rect.left < left - SLACK || rect.right > right + SLACK)) return true;
      if (overflowY === 'auto' || overflowY === 'scroll') return false;
      if (rects.some((rect) => rect.top < top - SLACK || rect.bottom > bottom + SLACK)) return true;
    }
    return false;
  }
  const breaksAWord = ({ node }) =>
    [...node.data.matchAll(/[^ \n\u00ad–-]+/g)].some(({ 0: word, index }) => {
      const pieces = rectsOf(node, index + 1, index + word.length);
      const width = pieces.reduce((sum, { left, right }) => sum + right - left, 0);
      // A word that is wider than a card on this screen has to be broken.
      return new Set(pieces.map(({ top }) => Math.round(top))).size > 1 && width < innerWidth - AROUND_A_CARD;
    });
  function isTiny({ node: { parentElement: line } }) {
    const shrink = line.getBoundingClientRect().width / line.offsetWidth;
    return parseFloat(getComputedStyle(line).fontSize) * shrink < SMALLEST_PX;
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isShown = node.data.trim() && node.parentElement.checkVisibility({ opacityProperty: true });
    if (isShown) texts.push({ node, rects: rectsOf(node) });
  }
  const faults = texts.flatMap((text, index) => [
    leavesItsBox(text) && `cut off: ${text.node.data}`,
    breaksAWord(text) && `broken: ${text.node.data}`,
    isTiny(text) && `tiny: ${text.node.data}`,
    ...texts
      .slice(index + 1)
      .filter((other) => text.rects.some((a) => other.rects.some((b) => overlap(a, b))))
      .map((other) => `overlap: ${text.node.data} | ${other.node.data}`),
  ]);
  return texts.length === 0 ? ['no text'] : faults.filter(Boolean);
}

/** The faults within a locator, once the page has had time to lay itself out. */
export async function layoutFaults(scope) {
  await scope.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  });
  return scope.evaluate(inspect);
}
