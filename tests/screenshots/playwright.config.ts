import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/browser/config';

export default defineConfig(baseConfig, {
  projects: [
    // These run first, because their screens list the shops that other tests create.
    { name: 'seed-only', grep: /@seed-only/ },
    { name: 'default', grepInvert: /@seed-only/, dependencies: ['seed-only'] },
  ],
  use: { deviceScaleFactor: 2 },
});
