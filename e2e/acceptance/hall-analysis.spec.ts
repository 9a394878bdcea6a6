import { expect, test } from '../support/fixtures.ts';

const HALL_QUERY = `hallId=sample_shinjuku&hallName=${encodeURIComponent('サンプルホール新宿')}`;
const TABLE_TEXT = [
  '機種\t台番\t差枚\tG数\tBB\tRB',
  'マイジャグラーV\t101\t2,400\t8,000\t36\t38',
  'マイジャグラーV\t102\t-600\t1,000\t1\t2',
  'L東京喰種\t103\t500\t5,000\t12\t0',
].join('\n');

async function analyzeTable({ page, t, openApp, tapButton }) {
  await openApp(`/hall-analyses/new?${HALL_QUERY}`);
  await page.getByRole('textbox', { name: t('hallAnalysis.machineData') }).fill(TABLE_TEXT);
  await tapButton('hallAnalysis.analyze');
  await expect(page.getByText('[Sample output]')).toBeVisible();
}

test('a pasted table is ranked and summarised', async ({ page, t, openApp, tapButton }) => {
  await analyzeTable({ page, t, openApp, tapButton });
  await expect(page.getByRole('button', { name: t('hallAnalysis.smallSample') })).toHaveText([
    /Tokyo Ghoul.*\+100 per/,
    /My Juggler V.*-150 per/,
  ]);
});

test('a Juggler session uses the saved analysis of its hall', async ({ page, t, openApp, tapButton }) => {
  await analyzeTable({ page, t, openApp, tapButton });
  await openApp(`/sessions/new?modelId=my-juggler-v&${HALL_QUERY}`);
  await tapButton('playSessions.start');
  await expect(page.getByText(t('estimate.fittedDays', { count: 1 })).last()).toBeVisible();
});

test('a unit starred in the forecast of a CSV file starts a session', async ({
  page,
  t,
  openApp,
  tapButton,
}) => {
  await openApp(`/hall-history/sample_shinjuku?hallName=Shinjuku`);
  await tapButton('hallInput.title');
  await tapButton('hallInput.openFile');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'UTF-8' }).click();
  await (await fileChooser).setFiles('../apps/app/test/hall-tables/several-days.csv');
  await tapButton('hallInput.saveDays', { count: 2 });
  await tapButton('forecast.addStar', { unit: 302 });
  await tapButton('common.back');

  await page.getByRole('button', { name: `${t('forecast.play')} · ` }).click();
  await tapButton('playSessions.start');

  await expect(page.getByText(t('playSessions.unitLabel', { unit: 302 })).last()).toBeVisible();
  await expect(page.getByText(t('estimate.unitForecast')).last()).toBeVisible();
});

test("a member's analysis reaches a device that lacks it", async ({
  page,
  t,
  openApp,
  tapButton,
  signIn,
}) => {
  const member = await signIn();
  const upload = page.waitForResponse(
    (response) =>
      response.url().endsWith('/hall-analyses/sync') &&
      Boolean(response.request().postData()?.includes('modelNames')),
  );
  await analyzeTable({ page, t, openApp, tapButton });
  await upload;

  await page.goto('/metadata.json');
  await page.evaluate((ownerId) => {
    for (const key of Object.keys(localStorage)) if (key.startsWith(ownerId)) localStorage.removeItem(key);
  }, member.id);
  await openApp('/hall-analyses');

  await expect(page.getByRole('button', { name: 'サンプルホール新宿' })).toContainText('+2,300');
});
