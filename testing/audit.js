import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import axe from 'axe-core';

/** Runs in the page: what is too small to tap, or runs off the side of the screen. */
function layoutFaults() {
  const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const boxes = (selector) =>
    [...top.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .map((element) => [element, element.getBoundingClientRect()])
      .filter(([, box]) => box.width > 0 && box.right > 0);
  const targets = boxes('button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch]');
  return [
    ...targets
      .filter(([, box]) => Math.min(box.width, box.height) < 47.5)
      .map(([element]) => `small: ${nameOf(element)}`),
    ...boxes('[dir=auto]')
      .filter(([, box]) => box.right > innerWidth + 1)
      .map(([element]) => `overflows: ${nameOf(element)}`),
  ];
}

/** Runs in the page: doubles all text as a phone's setting does, within the caps of the header and the tabs. */
function doubleText() {
  const texts = [...document.querySelectorAll('[dir=auto]')].filter((element) => !element.dataset.doubled);
  const sizes = texts.map((element) => parseFloat(getComputedStyle(element).fontSize));
  texts.forEach((element, index) => {
    const capped =
      element.closest('[role=tab], [role=status]') ||
      element.dataset.testid === 'verdict-word' ||
      sizes[index] === 20;
    element.dataset.doubled = 'yes';
    element.style.fontSize = `${sizes[index] * (element.closest('[role=tab]') ? 1.2 : capped ? 1.5 : 2)}px`;
  });
}

/** What breaks the rules of size, contrast and naming on the screen now. SCREENSHOTS names a folder for its picture. */
export async function auditScreen({ page }, name, { largeText } = {}) {
  if (largeText) await page.evaluate(doubleText);
  // Sheets and verdicts fade in.
  await page.waitForTimeout(600);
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
