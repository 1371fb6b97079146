import {expect} from '@playwright/test';
import {PACKAGES} from '../../../dev/fakes';
import {readStoredRecords} from '../../../dev/sample_data';
import {
  doubleTapElement,
  paceClicks,
  waitForDoubleTapTimeout,
} from './double_taps';
import {buildPhoneOptions} from './phone_options';
import {
  dragElement,
  longPressElement,
  performGesture,
  startDrag,
} from './pointer';
import {recordToasts} from './toast_recorder';

// Each becomes an async method that calls that control of createPhone.
const CONTROL_NAMES = [
  'updateState',
  'openApp',
  'openBrim',
  'pressHome',
  'pressBack',
  'lockScreen',
  'unlockScreen',
  'rotateScreen',
  'closeFromRecents',
  'killProcess',
  'forceStopApp',
  'rebootDevice',
  'reinstallApp',
  'revokeContactsPermission',
  'uninstallApp',
  'setPurchaseStatus',
  'copyText',
  'copyImage',
  'advanceTime',
  'setSystemTime',
];

const START_TIMEOUT_MS = 20000;

/** Matches an accessible name that starts with the whole words of label. */
function createNamePattern(label) {
  const escapedLabel = label.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedLabel}(?!\\w)`);
}

/** Drives the simulated phone of the preview. */
export class PhoneDriver {
  constructor(page) {
    const frame = page.frameLocator('iframe');
    this.page = page;
    // Brim's Activity, including its sheets.
    this.app = frame.locator('body');
    this.card = frame.locator('.card-window');
    // Everything outside Brim's process: other apps, dialogs and the shade.
    this.screen = page.getByTestId('screen');
    this.dialog = this.screen.getByRole('dialog');
    this.zone = page.getByTestId('zone');
    this.capsule = page.getByTestId('capsule');
    this.nativeToast = page.getByTestId('toast');

    this.doubleTapElement = doubleTapElement;
    this.dragElement = dragElement;
    this.startDrag = startDrag;
    this.longPressElement = longPressElement;
    for (const name of CONTROL_NAMES) {
      this[name] = (...args) => this.callControl(name, args);
    }
  }

  /** Loads the preview, once for each test. See buildPhoneOptions. */
  async startPreview(options = {}) {
    await this.page.addInitScript(phoneOptions => {
      if (window === window.top) {
        window.phoneOptions = phoneOptions;
      }
    }, buildPhoneOptions(options));
    await this.page.addInitScript(recordToasts);
    await paceClicks(this.page);
    await this.page.goto('/');
    await this.waitForProcess();
  }

  async callControl(name, args) {
    await this.page.evaluate(call => window.phone[call.name](...call.args), {
      name,
      args,
    });
    await this.waitForProcess();
  }

  /** Waits until a running process has registered the app. */
  async waitForProcess() {
    await this.page.waitForFunction(
      () => {
        const {isProcessRunning, processId} = window.phone.state;
        const root =
          document.querySelector('iframe')?.contentDocument?.documentElement;
        return !isProcessRunning || root?.dataset.processId === `${processId}`;
      },
      null,
      {timeout: START_TIMEOUT_MS},
    );
  }

  /** Makes GET /limits respond with body. Call it before startPreview. */
  async mockLimits(body, status = 200) {
    await this.page.route('**/limits', route =>
      route.fulfill({status, json: body}),
    );
  }

  /** Makes the gesture with the pointer, once the zone is on the screen. */
  performGesture(gesture) {
    return performGesture(this.zone, gesture);
  }

  /** Makes the gesture over the launcher, and waits for its card. */
  async openCard(gesture) {
    await this.pressHome();
    await this.performGesture(gesture);
    await this.card.getByRole('dialog').waitFor();
  }

  /** Returns the Activity's controls of role whose names start with label. */
  getControl(role, label) {
    return this.app.getByRole(role, {name: createNamePattern(label)});
  }

  getButton(label) {
    return this.getControl('button', label);
  }

  getCardButton(label) {
    return this.card.getByRole('button', {name: createNamePattern(label)});
  }

  getHeading(name) {
    return this.app.getByRole('heading', {name, exact: true});
  }

  /** Returns text of the Activity, leaving out the screens under the top one. */
  getText(text) {
    return this.app.getByText(text, {exact: true}).filter({visible: true});
  }

  /** Presses the Activity's buttons or radio buttons, one after another. */
  async pressControls(...labels) {
    for (const label of labels) {
      await this.getButton(label).or(this.getControl('radio', label)).click();
    }
  }

  /** A click that does not wait for this may scroll its target to another point. */
  waitForDoubleTapTimeout() {
    return waitForDoubleTapTimeout(this.page);
  }

  /** Returns the app or system page with that title, such as "Calculator". */
  getPage(title) {
    return this.screen.getByRole('region', {name: title, exact: true});
  }

  async copyInTextPad(text) {
    await this.openApp(PACKAGES.textPad);
    await this.screen.getByRole('textbox', {name: 'Text'}).fill(text);
    await this.screen.getByRole('button', {name: 'Copy', exact: true}).click();
  }

  /** Pastes into the emptied text field and returns its text. */
  async pasteInTextPad() {
    await this.openApp(PACKAGES.textPad);
    const textField = this.screen.getByRole('textbox', {name: 'Text'});
    await textField.clear();
    await this.screen.getByRole('button', {name: 'Paste'}).click();
    return textField.inputValue();
  }

  /** Returns the messages of the toasts shown since the last expected one. */
  getToasts() {
    return this.page.evaluate(() => window.shownToasts);
  }

  /** Waits for a native toast, or an alert in the Activity or the card. */
  async expectToast(message) {
    await expect.poll(() => this.getToasts()).toContain(message);
    await this.page.evaluate(expectedMessage => {
      const {shownToasts} = window;
      shownToasts.splice(0, shownToasts.indexOf(expectedMessage) + 1);
    }, message);
  }

  /** Waits until the records under key have expectedValues in field. */
  async expectStored(key, field, expectedValues) {
    const getValues = async () =>
      (await this.getStoredRecords(key)).map(record => record[field]);
    await expect.poll(getValues).toEqual(expectedValues);
  }

  getState() {
    return this.page.evaluate(() => window.phone.state);
  }

  getWindows() {
    return this.page.evaluate(() => window.phone.windows);
  }

  getLogs() {
    return this.page.evaluate(() => window.phone.logs);
  }

  async getStoredRecords(key) {
    const rows = await this.page.evaluate(() => [...window.phone.storageRows]);
    return readStoredRecords(new Map(rows), key);
  }

  /** Saves the phone's screen as a PNG file at path. */
  async takeScreenshot(path) {
    await Promise.all(
      this.page
        .frames()
        .map(frame =>
          frame.evaluate(() => document.fonts.ready.then(() => {})),
        ),
    );
    await this.screen.screenshot({
      path,
      animations: 'disabled',
      style: '.screen {border-radius: 0 !important}',
    });
  }
}
