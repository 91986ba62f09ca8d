import { expect, type Page } from '@playwright/test';

import { button, goBack, openTab, row } from './steps';

const PLANS = {
  full: { buy: 'Unlock Full Access', name: 'Full Access' },
  pro: { buy: 'Start Pro monthly', name: 'Professional Licence' },
};

/** From any tab, through the Purchase screen, and back to Settings. */
export async function upgrade(page: Page, plan: keyof typeof PLANS = 'full'): Promise<void> {
  await openTab(page, 'Settings');
  await row(page, 'Purchase').click();
  await button(page, PLANS[plan].buy).click();
  await expect(page.getByText(`Your plan: ${PLANS[plan].name}`).filter({ visible: true })).toBeVisible();
  await goBack(page);
}
