/** Runs in the page. Returns one message for each piece of visible text that is misplaced. */
function collectLayoutFaults() {
  const TOLERANCE_PX = 1.5;
  // The boxes of adjacent lines overlap slightly, because a font is taller than its line height.
  const MAX_LINE_OVERLAP_PX = 5;
  const NUMBER_PATTERN = /\b\d+(?:[.,]\d+)+\b/g;
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function getMatchBoxes(node, match) {
    const range = document.createRange();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()];
  }

  function isShown(box, truncator) {
    if (!truncator) {
      return true;
    }
    const bounds = truncator.getBoundingClientRect();
    return (
      box.left >= bounds.left - TOLERANCE_PX &&
      box.right <= bounds.right + TOLERANCE_PX &&
      box.top + box.height / 2 <= bounds.bottom
    );
  }

  function isScroller(element) {
    return /auto|scroll/.test(getComputedStyle(element).overflow);
  }

  function isTruncating(element) {
    return getComputedStyle(element).textOverflow === 'ellipsis';
  }

  function isFrame(element) {
    return element === root || parseFloat(getComputedStyle(element).borderLeftWidth) > 0;
  }

  function listVisibleTexts() {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const isExcluded = node.parentElement.closest('#dev-panel, [aria-hidden=true]');
      if (!isExcluded && node.parentElement.checkVisibility({ opacityProperty: true })) {
        const ancestors = listAncestors(node.parentElement);
        const truncator = ancestors.find(isTruncating);
        const wordBoxes = [...node.data.matchAll(/\S+/g)]
          .flatMap(match => getMatchBoxes(node, match))
          .filter(box => isShown(box, truncator));
        texts.push({ node, ancestors, truncator, wordBoxes, scroller: ancestors.find(isScroller) });
      }
    }
    return texts;
  }

  function findBrokenNumbers({ node, truncator }) {
    return [...node.data.matchAll(NUMBER_PATTERN)]
      .filter(match => {
        const boxes = getMatchBoxes(node, match);
        const start = new DOMRect(boxes[0].left, boxes[0].top, 0, boxes[0].height);
        const isWhole = boxes.every(box => box.top === start.top && isShown(box, truncator));
        return isShown(start, truncator) && !isWhole;
      })
      .map(match => `number is wrapped or truncated: ${match[0]} in "${node.data}"`);
  }

  function isOverflowing({ ancestors, wordBoxes }) {
    const container = ancestors.find(element => isFrame(element) || isScroller(element));
    const scrollsSideways = getComputedStyle(container).overflowX === 'auto';
    const { left, right } = container.getBoundingClientRect();
    return (
      !scrollsSideways &&
      wordBoxes.some(box => box.left < left - TOLERANCE_PX || box.right > right + TOLERANCE_PX)
    );
  }

  function doBoxesOverlap(a, b) {
    return (
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE_PX &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > MAX_LINE_OVERLAP_PX
    );
  }

  function doTextsOverlap(first, second) {
    return (
      first.scroller === second.scroller &&
      first.wordBoxes.some(a => second.wordBoxes.some(b => doBoxesOverlap(a, b)))
    );
  }

  const texts = listVisibleTexts();
  return [
    ...texts.flatMap(findBrokenNumbers),
    ...texts.filter(isOverflowing).map(text => `text overflows: "${text.node.data}"`),
    ...texts.flatMap((text, index) =>
      texts
        .slice(index + 1)
        .filter(other => doTextsOverlap(text, other))
        .map(other => `texts overlap: "${text.node.data}" and "${other.node.data}"`),
    ),
  ];
}

/** Checks the top sheet, or else the page, for overflowing or overlapping text and cut numbers. */
export function findLayoutFaults(page) {
  return page.evaluate(collectLayoutFaults);
}
