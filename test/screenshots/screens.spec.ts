import { test } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';
import { screenScenarios } from '../support/screenScenarios';

const DEVICES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];
const TRANSITION_WAIT_MS = 450;

for (const { viewport, insets } of DEVICES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${viewport.width}-${colorScheme}`;
    test.describe(variant, () => {
      test.use({ viewport, colorScheme });
      for (const [scenarioName, runScenario] of Object.entries(screenScenarios)) {
        test(`captures ${scenarioName}`, async ({ page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await runScenario(new PreviewApp(page), async (stateName) => {
            await page.waitForTimeout(TRANSITION_WAIT_MS);
            await page.screenshot({
              path: `build/screenshots/${variant}/${scenarioName}-${stateName}.png`,
            });
          });
        });
      }
    });
  }
}
