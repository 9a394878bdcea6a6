import { screen, within } from '@testing-library/react-native';
import { buildMission, OWNED_PACK, renderCards } from '../../cards';
import { createApiError } from '../../fake-api';
import { pressButton, setOnline } from '../../interactions';
import { ONBOARDED_DEVICE } from '../../prepare-device';

const DONE_MISSIONS = [buildMission({ count: 3, state: 'done' })];

async function claimAfterLastPack() {
  const mission = buildMission({ count: 3, state: 'done' });
  const claimReward = () => Promise.reject(createApiError(409, 'sold_out'));
  await renderCards({ missions: [mission], api: { 'POST /missions/visit/claim': claimReward } });
  mission.stockLeft = 0;
  await pressButton('Claim');
  return mission;
}

describe('missions', () => {
  it('shows a guest the missions and a sign-in prompt', async () => {
    await renderCards({ user: undefined });
    expect(await screen.findByText('Visit 3 halls')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows progress, stock and the last minute before the deadline', async () => {
    await renderCards();
    expect(await screen.findByLabelText('Progress: 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/42 packs left · Until Jan 31.* 23:59/)).toBeOnTheScreen();
  });

  it("shows titles in the app's language", async () => {
    await renderCards({ records: { 'device/preferences': { ...ONBOARDED_DEVICE, uiLanguage: 'ja' } } });
    expect(await screen.findByText('3つのホールを訪問')).toBeOnTheScreen();
  });

  it('shows an empty state without missions', async () => {
    await renderCards({ missions: [] });
    expect(await screen.findByText('No missions right now')).toBeOnTheScreen();
  });

  it('retries a failed load', async () => {
    const listMissions = jest.fn().mockRejectedValue(createApiError(429, 'rate_limited'));
    await renderCards({ api: { 'GET /missions': listMissions } });
    listMissions.mockResolvedValue({ items: [buildMission()] });
    await pressButton('Try again');
    expect(await screen.findByText('Visit 3 halls')).toBeOnTheScreen();
  });

  it('presents the sealed pack after a claim', async () => {
    await renderCards({ missions: DONE_MISSIONS, api: { 'POST /missions/visit/claim': () => OWNED_PACK } });
    await pressButton('Claim');
    expect(await screen.findByText('Your pack is ready')).toBeOnTheScreen();
  });

  it('shows "Sold out" on a completed mission before any claim', async () => {
    await renderCards({ missions: [{ ...DONE_MISSIONS[0], stockLeft: 0 }] });
    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  });

  it('shows "Sold out" when a claim finds no stock', async () => {
    await claimAfterLastPack();
    expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  });

  it('removes "Sold out" after a restock', async () => {
    const mission = await claimAfterLastPack();
    mission.stockLeft = 10;
    await pressButton('Estimate');
    await pressButton('Cards');
    await screen.findByText('10 packs left');
    expect(screen.queryByText('Sold out')).toBeNull();
  });

  it('disables claiming and opening offline', async () => {
    await renderCards({ missions: DONE_MISSIONS, unopenedPacks: [OWNED_PACK] });
    await screen.findByText('1 unopened pack');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Open pack' })).toBeDisabled();
  });
});

describe('collection', () => {
  it('shows duplicate counts and missing cards', async () => {
    await renderCards();
    await pressButton('Neon Reel, 2 of 4 collected');
    expect(screen.getByRole('button', { name: 'No.01 · Cherries · Normal · ×3' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'No.02 · Not collected · Normal' })).toBeOnTheScreen();
  });

  it('publishes the odds of each rarity', async () => {
    await renderCards({ path: 'series/neon' });
    for (const percent of ['66%', '28%', '6%']) expect(await screen.findByText(percent)).toBeOnTheScreen();
  });

  it("divides a rarity's odds among its cards", async () => {
    await renderCards({ path: 'cards/cherries' });
    expect(await screen.findByText('33.0%')).toBeOnTheScreen();
  });

  it('shares an image of an owned card', async () => {
    const { adapters } = await renderCards({ path: 'cards/bell' });
    await pressButton('Share');
    const image = within(screen.getByTestId('exported-image', { includeHiddenElements: true }));
    expect(image.getByText('Bell', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(adapters.sharing.shareImage).toHaveBeenCalledWith(expect.any(String), 'Bell');
  });

  it('saves an owned card to the photo library', async () => {
    const { adapters } = await renderCards({ path: 'cards/bell' });
    await pressButton('Save image');
    expect(adapters.photoLibrary.saveImage).toHaveBeenCalledTimes(1);
  });

  it('offers no export of a missing card', async () => {
    await renderCards({ path: 'cards/dragon' });
    await screen.findByText('Not collected');
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('explains a link to an unknown card', async () => {
    await renderCards({ path: 'cards/unknown' });
    expect(await screen.findByText('These cards were not found')).toBeOnTheScreen();
  });
});
