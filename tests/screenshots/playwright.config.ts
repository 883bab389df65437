import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/browser/config';

export default defineConfig(baseConfig, {
  use: { deviceScaleFactor: 2 },
});
