import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { PreviewApp } from '../support/PreviewApp';
import { screenScenarios } from '../support/screenScenarios';

const MIN_TARGET_SIZE = 44;
const TRANSITION_WAIT_MS = 300;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}

function listSmallTargets(page: Page) {
  return page
    .locator(
      '#app :is(button, input, textarea, [role=radio], [role=checkbox], [role=tab], [role=link])',
    )
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => {
            const { width, height } = element.getBoundingClientRect();
            return width > 0 && Math.round(Math.min(width, height)) < minSize;
          })
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });
    for (const [scenarioName, runScenario] of Object.entries(screenScenarios)) {
      test(`${scenarioName} has no serious violation, small target or page error`, async ({
        page,
      }) => {
        test.slow();
        const app = new PreviewApp(page);
        await runScenario(app, async (stateName) => {
          await page.waitForTimeout(TRANSITION_WAIT_MS);
          expect.soft(await listSeriousViolations(page), stateName).toEqual([]);
          expect.soft(await listSmallTargets(page), stateName).toEqual([]);
        });
        expect(app.pageErrors).toEqual([]);
      });
    }
  });
}
