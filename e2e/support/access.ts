import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

/** Fails on an axe violation or a misfit control, and carries on. With SCREENSHOTS set to a folder, saves a picture. */
export async function expectUsable(
  page: Page,
  name: string,
  { enhancedContrast = false } = {},
): Promise<void> {
  await test.step(name, async () => {
    const rules = { 'color-contrast-enhanced': { enabled: enhancedContrast } };
    const { violations } = await new AxeBuilder({ page }).options({ rules }).analyze();
    const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, `axe on ${name}`).toEqual([]);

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
