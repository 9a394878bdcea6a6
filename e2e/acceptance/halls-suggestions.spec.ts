import { expect } from '../support/fixtures.ts';
import { approveSuggestions, sendChange, test } from '../support/hall-suggestions.ts';

const HOURS = { kind: 'hours', openTime: '09:00', closeTime: '22:45' };

test("a pasted table becomes the hall's installed models", async ({
  page,
  request,
  t,
  hall,
  signIn,
  openApp,
  analyzeTable,
  tapButton,
}) => {
  await signIn();
  await analyzeTable();
  await tapButton('hallSuggestions.fromAnalysis');
  await page.getByText(t('hallSuggestions.sent')).waitFor();

  await approveSuggestions(request);
  await openApp(`/halls/${hall.id}`);

  await expect(page.getByRole('button', { name: /My Juggler V.*×3/ })).toBeVisible();
  await expect(page.getByText('テストスロット×2')).toBeVisible();
});

test('a pending suggestion is shown to its member, and not as a detail of the hall', async ({
  page,
  request,
  t,
  hall,
  signIn,
  openApp,
}) => {
  await sendChange(request, await signIn(), { ...HOURS, hallId: hall.id });

  await openApp(`/halls/${hall.id}`);

  await expect(page.getByTestId('own-suggestion')).toContainText(t('mySuggestions.pending'));
  await expect(page.getByText(t('halls.noDetailsTitle'))).toBeVisible();
});

test("a moderator's approval publishes a suggestion", async ({
  page,
  request,
  t,
  hall,
  signIn,
  openApp,
  openQueue,
  tapButton,
}) => {
  await sendChange(request, await signIn(), { ...HOURS, hallId: hall.id });

  await openQueue();
  await tapButton('hallSuggestions.approve');
  await page.getByText(t('hallSuggestions.emptyQueueTitle')).waitFor();
  await openApp(`/halls/${hall.id}`);

  await expect(page.getByText('09:00–22:45')).toBeVisible();
});

test('a member sees the decision', async ({ page, request, t, hall, signIn, openApp }) => {
  await sendChange(request, await signIn(), { ...HOURS, hallId: hall.id });

  await approveSuggestions(request);
  await openApp('/my-suggestions');

  await expect(page.getByTestId('own-suggestion')).toContainText(t('mySuggestions.approved'));
});

test('a corrected position makes a refused check-in succeed', async ({
  page,
  request,
  t,
  hall,
  signIn,
  openApp,
  tapButton,
}) => {
  await signIn();
  await openApp(`/halls/${hall.id}`);
  await tapButton('missions.checkIn');
  await tapButton('hallSuggestions.insideHall');
  await tapButton('hallSuggestions.sendPosition');
  await page.getByText(t('hallSuggestions.sent')).waitFor();

  await approveSuggestions(request);
  await openApp(`/halls/${hall.id}`);
  await tapButton('missions.checkIn');

  await expect(page.getByText(t('missions.checkedInToday'))).toBeVisible();
});
