import {expect} from '@playwright/test';
import {PACKAGES} from '../../../dev/fakes';
import {readStoredRecords} from '../../../dev/sample_data';
import {buildPhoneOptions} from './phone_options';
import {drag, longPress, performGesture} from './pointer';

// Each becomes an async method that calls that control of createPhone.
const CONTROL_NAMES = [
  'update',
  'openApp',
  'openBrim',
  'pressHome',
  'pressBack',
  'lock',
  'unlock',
  'rotate',
  'closeFromRecents',
  'killProcess',
  'forceStop',
  'reboot',
  'reinstall',
  'revokeContactsPermission',
  'uninstallApp',
  'setPurchaseStatus',
  'copyText',
  'copyImage',
  'advanceTime',
  'setSystemTime',
];

const START_TIMEOUT_MS = 20000;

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

    this.drag = drag;
    this.longPress = longPress;
    for (const name of CONTROL_NAMES) {
      this[name] = (...args) => this.callControl(name, args);
    }
  }

  /** Loads the preview, once for each test. See buildPhoneOptions. */
  async start(options = {}) {
    await this.page.addInitScript(phoneOptions => {
      if (window === window.top) {
        window.phoneOptions = phoneOptions;
      }
    }, buildPhoneOptions(options));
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

  /** Makes GET /limits respond with body. Call it before start. */
  async mockLimits(body, status = 200) {
    await this.page.route('**/limits', route =>
      route.fulfill({status, json: body}),
    );
  }

  /** Makes the gesture with the pointer, once the zone is on the screen. */
  performGesture(gesture) {
    return performGesture(this.zone, gesture);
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

  /** Waits for text in the native toast or anywhere in the Activity. */
  async expectToast(text) {
    const toasts = [
      this.nativeToast.filter({hasText: text}),
      this.app.getByText(text),
    ];
    const countToasts = async () => {
      const counts = await Promise.all(
        toasts.map(toast => toast.filter({visible: true}).count()),
      );
      return counts[0] + counts[1];
    };
    await expect.poll(countToasts, `toast "${text}"`).toBeGreaterThan(0);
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
