import { expect, test } from '../support/fixtures.ts';

test('a guest finds a model by its Korean name and reads its explanation', async ({
  page,
  t,
  openApp,
  tapButton,
}) => {
  await openApp('/models');
  await page.getByRole('searchbox').fill('마이 저글러 5');
  await page.getByRole('button', { name: 'マイジャグラーV' }).click();
  await tapButton('models.explain');

  const explanationCard = page.getByText(t('models.explanationCaveat')).locator('../..');
  await expect(explanationCard).toContainText('1/273.1');
});
