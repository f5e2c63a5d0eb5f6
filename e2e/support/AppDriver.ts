import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import type { Scenario } from '../../dev/app/fakes/scenario';
import type { Ledger, ModelScenario } from '../../dev/app/PreviewControls';

export const SAMPLES_DIRECTORY = path.join(__dirname, '../../src/assets/samples');

const DEFAULT_CHOICES = {
  color: 'Milky pink',
  shape: 'Almond',
  length: 'Medium',
  style: 'French tip',
};

export type DesignChoices = Partial<typeof DEFAULT_CHOICES>;

interface LaunchOptions {
  ledger?: Ledger;
  model?: ModelScenario;
  fontScale?: number;
  insets?: { top: number; bottom: number };
}

/** Operates the app as a user does, by role and label, and sets the simulated conditions. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Opens Home on a fresh installation, with the user created and the ledger in the cache. */
  async launchApp({
    ledger,
    model,
    insets = { top: 0, bottom: 0 },
    fontScale = 1,
  }: LaunchOptions = {}) {
    const query = `frame=off&insetTop=${insets.top}&insetBottom=${insets.bottom}&fontScale=${fontScale}`;
    await this.page.goto(`${process.env.E2E_PREVIEW_URL}/?${query}`);
    await this.page.waitForFunction(() => window.lunulaPreview?.getAppUserId());
    if (model) {
      await this.setModelScenario(model);
    }
    if (ledger) {
      await this.page.evaluate(value => window.lunulaPreview.setLedger(value), ledger);
      await this.restartApp();
    }
  }

  /** Kills the app and opens it again. Stored data, the keychain and the scenario survive. */
  async restartApp() {
    await this.page.reload();
    await expect(this.getButton('New design')).toBeVisible();
  }

  setScenario(changes: Partial<Scenario>) {
    return this.page.evaluate(value => window.lunulaPreview.setScenario(value), changes);
  }

  setModelScenario(scenario: ModelScenario) {
    return this.page.evaluate(value => window.lunulaPreview.setModelScenario(value), scenario);
  }

  /** Screens below the top of the stack stay mounted, so only visible elements count. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getOption(name: string): Locator {
    return this.page.getByRole('radio', { name: new RegExp(`^${name}(,|$)`) }).first();
  }

  getDivider(): Locator {
    return this.page.getByRole('slider', { name: 'Before and after divider' });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** From Home to the design builder. */
  async chooseSample(name = 'Hand sample, light skin') {
    await this.pressButton('New design');
    await this.pressButton(name);
  }

  /** From Capture, through the browser's file chooser. */
  async chooseFile(file: Parameters<FileChooser['setFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Library');
    await (await fileChooser).setFiles(file);
  }

  /** Goes through the builder's four steps, up to "Start design". */
  async chooseOptions(choices: DesignChoices = {}) {
    const { color, shape, length, style } = { ...DEFAULT_CHOICES, ...choices };
    await this.page.getByRole('tab', { name: 'Colour' }).first().click();
    for (const name of [color, shape, length]) {
      await this.getOption(name).click();
      await this.pressButton('Next');
    }
    await this.getOption(style).click();
  }

  /** From Home, on the hand sample, until "Start design" has been pressed. */
  async startDesign(choices?: DesignChoices) {
    await this.chooseSample();
    await this.chooseOptions(choices);
    await this.pressButton('Start design');
  }

  /** From Home to Result. */
  async createDesign(choices?: DesignChoices) {
    await this.startDesign(choices);
    await expect(this.getDivider()).toBeVisible();
  }

  /** Presses Back or Close until Home is the top screen. */
  async returnHome() {
    const settingsButton = this.getButton('Settings');
    const backButton = this.getButton(/^(Back|Close)$/);
    await expect(settingsButton.or(backButton)).toBeVisible();
    if (!(await settingsButton.isVisible())) {
      await backButton.click();
      await this.returnHome();
    }
  }

  openStore() {
    return this.pressButton(/^Balance/);
  }

  /** From Store. */
  async buyPack() {
    await this.getOption('10-design pack').click();
    await this.pressButton('Buy 10 designs');
  }

  /** Drags the divider to a fraction of the window's width. */
  async dragDivider(fraction: number) {
    await this.getDivider().hover();
    const box = (await this.getDivider().boundingBox())!;
    const x = fraction * (this.page.viewportSize()!.width - 1);
    await this.page.mouse.down();
    await this.page.mouse.move(x, box.y + box.height / 2, { steps: 12 });
    await this.page.mouse.up();
  }
}
