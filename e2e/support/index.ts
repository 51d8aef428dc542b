export { expect } from '@playwright/test';

export { expectAccessible } from './accessibility';
export * from './accounts';
export { API_URL } from './environment';
export * from './fixtures';
export * from './interactions';
export * from './manage';
export * from './phone';
export * from './team';
