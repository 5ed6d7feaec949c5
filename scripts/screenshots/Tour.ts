import type { Locator, Page } from 'playwright-core';

const HIDE_PANEL_TAB = '[data-testid="panel-tab"] { display: none }';
const ANIMATIONS_END_MS = 400;

/** Works the app in one browser page as a driver would, and takes numbered pictures. */
export class Tour {
  private readonly page: Page;
  private readonly folder: string;
  private pictures = 0;

  constructor(page: Page, folder: string) {
    this.page = page;
    this.folder = folder;
  }

  async press(label: string | RegExp, holdMs = 0): Promise<void> {
    await this.labelled(label).click({ delay: holdMs });
  }

  async type(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async swipeLeft(label: RegExp): Promise<void> {
    await this.page.waitForTimeout(ANIMATIONS_END_MS);
    await this.labelled(label).hover();
    const { x, y, height } = (await this.labelled(label).boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x, y + height / 2, { steps: 10 });
    await this.page.waitForTimeout(ANIMATIONS_END_MS);
    await this.page.mouse.up();
  }

  /** Presses a button of the dev panel, and waits for the driver to finish moving. */
  async panel(control: string): Promise<void> {
    await this.page.getByTestId(control).dispatchEvent('click');
    await this.page.waitForTimeout(ANIMATIONS_END_MS);
    const status = this.page.getByTestId('player-status');
    await status.filter({ hasText: 'standing still' }).waitFor({ state: 'attached' });
  }

  /** Waits for the text, and scrolls no further from the top than it takes to show it. */
  async see(text: string | RegExp): Promise<void> {
    await this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .evaluate((element) => {
        for (let box = element.parentElement; box; box = box.parentElement) box.scrollTop = 0;
        element.scrollIntoView({ block: 'nearest' });
      });
  }

  async picture(name: string, proof: string | RegExp): Promise<void> {
    await this.see(proof);
    await this.page.waitForTimeout(ANIMATIONS_END_MS);
    const number = String(++this.pictures).padStart(2, '0');
    await this.page.screenshot({
      path: `${this.folder}/${number}-${name}.png`,
      style: HIDE_PANEL_TAB,
    });
  }

  private labelled(label: string | RegExp): Locator {
    const named = { name: label, exact: true };
    const roles = ['button', 'tab', 'radio', 'switch'] as const;
    return roles
      .map((role) => this.page.getByRole(role, named))
      .reduce((either, next) => either.or(next))
      .first();
  }
}
