import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  findChromium,
  MEDIA_DIRECTORY,
  PREVIEW_PORT,
} from './support/environment.ts';

const BUILD_TIMEOUT_MS = 15 * 60_000;
const PHONE = { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, safeArea: { top: 20, bottom: 0 } };
const LARGE_TEXT_PHONE = {
  viewport: { width: 360, height: 780 },
  safeArea: { top: 24, bottom: 16 },
  fontScale: 1.3,
};

function defineScreenshotProject(name, locale, device) {
  return { name: `screenshots-${name}`, testDir: 'screenshots', use: { locale, ...device } };
}

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    timezoneId: 'Asia/Tokyo',
    hasTouch: true,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'acceptance',
      use: { locale: 'en', screenshot: 'only-on-failure', ...PHONE },
    },
    defineScreenshotProject('ja', 'ja', PHONE),
    defineScreenshotProject('en', 'en', PHONE),
    defineScreenshotProject('zh', 'zh-Hans', PHONE),
    defineScreenshotProject('es', 'es', SMALL_PHONE),
    defineScreenshotProject('ja-large-text', 'ja', LARGE_TEXT_PHONE),
    defineScreenshotProject('es-large-text', 'es', LARGE_TEXT_PHONE),
  ],
  webServer: [
    {
      command:
        'tsx ../../e2e/support/remove-server-data.mts && npm run build:dev && node dist-dev/dev/main.js',
      cwd: '../packages/api',
      url: `${API_URL}/health/ready`,
      timeout: BUILD_TIMEOUT_MS,
      // Empty service addresses select the fakes even when .env configures real ones.
      env: {
        DATABASE_URL,
        MEDIA_DIRECTORY,
        PORT: String(API_PORT),
        LLM_BASE_URL: '',
        SMTP_URL: '',
        AI_CALLER_MINUTE_LIMIT: '1000',
        AI_CALLER_DAILY_LIMIT: '10000',
        SIGN_IN_ADDRESS_HOURLY_LIMIT: '10000',
      },
    },
    {
      command: `npm run export:preview && sirv dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: '../dev',
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
