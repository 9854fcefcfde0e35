import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';

/** Drives the browser preview as a user would. */
export class PreviewApp {
  readonly page: Page;
  readonly cloudName: string;
  readonly pageErrors: string[] = [];

  /** Apps that share `cloudName` share one copy of the sample data. */
  constructor(page: Page, cloudName: string = randomUUID()) {
    this.page = page;
    this.cloudName = cloudName;
    page.on('pageerror', (error) => this.pageErrors.push(error.message));
  }

  async launch(parameters: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ cloud: this.cloudName, ...parameters })}`);
    await this.page.addStyleTag({ content: '#dev-menu { display: none }' });
    await expect(this.getHeading('Your clubs')).toBeVisible({ timeout: 60_000 });
    return this;
  }

  async openClub(
    account: string,
    clubName = 'Tuesday Readers',
    parameters: Record<string, string> = {},
  ) {
    await this.launch({ account, ...parameters });
    await this.tap(new RegExp(clubName));
    return this;
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** A string `name` must match the whole accessible name. */
  getControl(name: string | RegExp, role: 'button' | 'radio' | 'checkbox' = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true }).first();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *)')).first();
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.getControl(name).click();
  }

  async choose(name: string | RegExp) {
    await this.getControl(name, 'radio').click();
  }

  async fill(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async setDevOption(name: 'account' | 'mode' | 'lookup', value: string) {
    await this.page.locator(`#dev-menu select[name=${name}]`).selectOption(value, { force: true });
  }

  readSharedText() {
    return this.page.locator('#dev-menu textarea').inputValue();
  }

  async createClub(name: string, displayName: string) {
    await this.tap('New club');
    await this.fill('Club name', name);
    await this.tap('Create club');
    await this.fill('Your name', displayName);
    await this.tap('Save name');
  }

  async proposeManually(title: string) {
    await this.tap('Propose a book', 'Enter manually');
    await this.fill('Title', title);
    await this.tap('Add proposal');
  }

  /** Drags a finger from the centre of `locator`. */
  async drag(locator: Locator, distance: { x?: number; y?: number }) {
    await locator.hover();
    const box = await locator.boundingBox();
    const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = 12;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
    // A press is recognized after a short delay.
    await this.page.waitForTimeout(250);
    for (let step = 1; step <= stepCount; step++) {
      const point = {
        x: start.x + ((distance.x ?? 0) * step) / stepCount,
        y: start.y + ((distance.y ?? 0) * step) / stepCount,
      };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
      await this.page.waitForTimeout(30);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}
