import {createTestStore} from '../support';

it.each([
  ['running', {}],
  ['settings_unreadable', {phoneState: {failsStorageReads: ['settings']}}],
  ['paused', {settings: {serviceEnabled: false}}],
  ['needs_permission', {phoneState: {isAccessibilityEnabled: false}}],
  ['needs_permission', {phoneState: {canDrawOverlays: false}}],
  ['needs_permission', {phoneState: {isServiceCrashed: true}}],
])('reports %s for %j', async (expectedState, options) => {
  const {service} = await createTestStore(options);

  expect(service.state).toBe(expectedState);
});
