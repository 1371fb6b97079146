import {expect} from '@playwright/test';

// A virtualized list recycles its cells, so DOM order is not display order.
function getDisplayedTitles(locator) {
  return locator.evaluateAll(elements =>
    elements
      .map(element => ({element, box: element.getBoundingClientRect()}))
      .sort(({box: first}, {box: second}) =>
        Math.abs(first.y - second.y) > 1
          ? first.y - second.y
          : first.x - second.x,
      )
      .map(({element}) => element.innerText.split('\n')[0]),
  );
}

/** Expects the first text lines of locator's elements, in display order. */
export async function expectTitles(locator, expectedTitles) {
  await expect.poll(() => getDisplayedTitles(locator)).toEqual(expectedTitles);
}

export async function expectFirstTitle(locator, expectedTitle) {
  await expect
    .poll(async () => (await getDisplayedTitles(locator))[0])
    .toBe(expectedTitle);
}

/** Expects the box of locator to lie inside the box of container. */
export async function expectInside(locator, container) {
  await expect(async () => {
    const inner = await locator.boundingBox();
    const outer = await container.boundingBox();
    expect(inner.x).toBeGreaterThanOrEqual(outer.x);
    expect(inner.y).toBeGreaterThanOrEqual(outer.y);
    expect(inner.x + inner.width).toBeLessThanOrEqual(outer.x + outer.width);
    expect(inner.y + inner.height).toBeLessThanOrEqual(outer.y + outer.height);
  }).toPass({timeout: 10000});
}

/** Returns the time that locator shows as [hh:]mm:ss[.cs], in seconds. */
export async function getDisplayedSeconds(locator) {
  const parts = (await locator.innerText()).split(':').map(Number);
  return parts.reduce((total, part) => total * 60 + part);
}
