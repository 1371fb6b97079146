export * from './apps';
export * from './collections';
export * from './contacts';
export * from './records';
export * from './storage_rows';
