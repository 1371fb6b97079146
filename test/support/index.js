export {PACKAGES} from '../../dev/fakes';
export * from '../../dev/sample_data';
export * from './fake_limits';
export * from './phone_helpers';
export * from './properties';
export * from './test_store';
export * from './texts';
