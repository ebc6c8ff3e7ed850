import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import axe from 'axe-core';
import { doubleText } from './largeText.js';

/** Runs in the page: what is too small to tap, runs off the side of the screen, or breaks in mid-word. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const boxes = (selector) =>
    [...top.querySelectorAll(selector)]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
      )
      .map((element) => [element, element.getBoundingClientRect()])
      .filter(([, box]) => box.width > 0 && box.right > 0);
  const brokenWords = ([{ firstChild: text }]) =>
    [...(text?.data ?? '').matchAll(/[^ \n-]+/g)].filter(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return new Set([...range.getClientRects()].map((line) => line.top)).size > 1;
    });
  const texts = boxes('[dir=auto]');
  const targets = boxes('button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch]');
  return [
    ...targets
      .filter(([, box]) => Math.min(box.width, box.height) < 47.5)
      .map(([element]) => `small: ${nameOf(element)}`),
    ...texts
      .filter(([, box]) => box.right > innerWidth + 1)
      .map(([element]) => `overflows: ${nameOf(element)}`),
    ...texts.flatMap(brokenWords).map(([word]) => `broken: ${word}`),
  ];
}

/** What breaks the rules of size, contrast and naming on the screen now. SCREENSHOTS names a folder for its picture. */
export async function auditScreen({ page }, name, { largeText } = {}) {
  // Sheets and verdicts fade in.
  await page.waitForTimeout(600);
  if (largeText) await page.evaluate(doubleText).then(() => page.waitForTimeout(200));
  if (process.env.SCREENSHOTS) {
    mkdirSync(process.env.SCREENSHOTS, { recursive: true });
    await page.screenshot({ path: join(process.env.SCREENSHOTS, `${name}.png`) });
  }
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run([...document.querySelectorAll('[role=dialog]')].at(-1) ?? document, {
      runOnly: ['color-contrast', 'button-name', 'label', 'aria-toggle-field-name'],
    }),
  );
  const broken = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(-80)}`));
  return [...broken, ...(await page.evaluate(layoutFaults))].map((fault) => `${name}: ${fault}`);
}
