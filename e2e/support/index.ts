export { expect } from '@playwright/test';

export * from './api';
export * from './environment';
export * from './fixtures';
export * from './mail';
export * from './pages';
export * from './users';
