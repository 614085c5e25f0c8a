import { locateApp } from '@/dev/automation/appPage';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'searchbox', 'switch', 'tab', 'textbox'];

/** Returns the texts that cross an edge of the element of `containers` that they are in. */
export async function findOverflowingTexts(containers) {
  await containers.first().waitFor();
  return containers.evaluateAll((elements) =>
    elements.flatMap((container) => {
      const texts = [];
      const outer = container.getBoundingClientRect();
      const walker = document.createTreeWalker(container, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        // A range has the text's full size, even where the text is clipped.
        const range = document.createRange();
        range.selectNodeContents(walker.currentNode);
        const { left, right, top, bottom, width } = range.getBoundingClientRect();
        const isOutside =
          left < outer.left || right > outer.right || top < outer.top || bottom > outer.bottom;
        if (width > 0 && isOutside) texts.push(range.toString());
      }
      return texts;
    }),
  );
}

/**
 * Returns the text of each element that crosses a side of the screen or ends in an ellipsis. The
 * content of a list that scrolls horizontally is exempt.
 */
export function findHorizontalOverflows(page) {
  return locateApp(page).evaluate(function findOverflows(element) {
    const { overflowX, textOverflow } = getComputedStyle(element);
    const { left, right } = element.getBoundingClientRect();
    const isTruncated = textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth;
    if (left < 0 || right > window.innerWidth || isTruncated) return [element.textContent];
    if (overflowX === 'auto' || element instanceof SVGElement) return [];
    return [...element.children].flatMap(findOverflows);
  });
}

/** Returns the label and the size of each control on the current screen. */
export function measureControls(page) {
  return CONTROL_ROLES.map((role) => locateApp(page).getByRole(role))
    .reduce((controls, locator) => controls.or(locator))
    .evaluateAll((controls) =>
      controls.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        label: ariaLabel,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
}
