import {test as baseTest, expect} from '@playwright/test';
import {PhoneDriver} from './phone_driver';

export {PACKAGES} from '../../../dev/fakes';
export * from '../../../dev/sample_data';
export * from './assertions';
export {expect};

// Chromium itself logs a request that fails, which the app is meant to handle.
const isLimitsFailure = message => message.location().url.endsWith('/limits');

export const test = baseTest.extend({
  phone: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.type() === 'error' && !isLimitsFailure(message)) {
        errors.push(message.text());
      }
    });

    await runTest(new PhoneDriver(page));

    expect(errors, 'console errors and page errors').toEqual([]);
  },
});
