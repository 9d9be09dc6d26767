const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: process.env.CI ? '75%' : 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {actionTimeout: 20_000, launchOptions: {executablePath, args: ['--disable-background-networking']}},
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.test.ts'},
    {name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts', timeout: 400_000},
  ],
});
