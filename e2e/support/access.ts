import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Each rule of axe that the page breaks, with the element that breaks it. */
export async function axeViolations(page: Page, enhancedContrast = false): Promise<string[]> {
  const rules = { 'color-contrast-enhanced': { enabled: enhancedContrast } };
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const { violations } = await window['axe'].run({ rules, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, rules);
}

/** Fails on an axe violation or a misfit control, and carries on. With SCREENSHOTS set to a folder, saves a picture. */
export async function expectUsable(
  page: Page,
  name: string,
  { enhancedContrast = false } = {},
): Promise<void> {
  await test.step(name, async () => {
    expect.soft(await axeViolations(page, enhancedContrast), `axe on ${name}`).toEqual([]);

    const misfits = await page
      .getByRole('button')
      .or(page.getByRole('tab'))
      .or(page.getByRole('radio'))
      .evaluateAll((controls) =>
        controls
          .filter((control) => {
            const { width, height, right } = control.getBoundingClientRect();
            return width < 44 || height < 44 || right > innerWidth;
          })
          .map((control) => control.ariaLabel),
      );
    expect.soft(misfits, `controls under 44 points or off the screen on ${name}`).toEqual([]);

    const folder = process.env.SCREENSHOTS;
    if (folder) await page.screenshot({ path: `${folder}/${page.viewportSize().width}/${name}.png` });
  });
}
