import { screen, within } from '@testing-library/react-native';
import { CompactEstimateCard } from '@/components/estimates/CompactEstimateCard';
import { LiveEstimateCard } from '@/components/estimates/LiveEstimateCard';
import { useModel } from '@/hooks/models/use-models';
import { pressButton, setOnline } from '../../interactions';
import { buildPlaySession } from '../../play-sessions';
import { renderScreen } from '../../render-screen';

const VALVRAVE = { modelId: 'valvrave-2', games: 900, big: 2 };
const CONTRADICTION = {
  modelId: 'tokyo-ghoul',
  hintCounts: { trophy: { rainbow: 1 } },
  confirmations: [[1, 3, 5]],
};

async function renderCard(Card, overrides, props) {
  const session = buildPlaySession(overrides);
  function CardScreen() {
    return <Card session={session} model={useModel(session.modelId)} {...props} />;
  }
  await renderScreen(CardScreen);
  return screen.getByTestId('estimate-card');
}

describe.each([LiveEstimateCard, CompactEstimateCard])('%p', (Card) => {
  it('shows quit for Valvrave 2 at 900 games and 2 hits', async () => {
    expect(await renderCard(Card, VALVRAVE)).toHaveTextContent(/^Setting 4\+8%.?Quit/);
  });

  it('says that the expected payout rate is under 100%', async () => {
    expect(await renderCard(Card, VALVRAVE)).toHaveTextContent(
      /Expected payout 9\d\.\d% \(under 100%\) · Weak evidence/,
    );
  });

  it('shows a confirmation first below 500 games', async () => {
    const session = { modelId: 'tokyo-ghoul', games: 200, big: 1, hintCounts: { trophy: { rainbow: 1 } } };
    expect(await renderCard(Card, session)).toHaveTextContent(
      /^.?[^%]*setting 6.*Setting 4\+100%.?Undecided/i,
    );
  });

  it('shows 99% instead of 100% while no hint excludes the low settings', async () => {
    expect(await renderCard(Card, { games: 9000, big: 45, reg: 56 })).toHaveTextContent(/^Setting 4\+99%/);
  });

  it('names a mistyped counter', async () => {
    expect(await renderCard(Card, { games: 3000, big: 12, reg: 100 })).toHaveTextContent(
      /Undecided.*Check the REG count/,
    );
  });

  it('says that counts cannot distinguish the settings of a streaky model', async () => {
    expect(await renderCard(Card, { modelId: 'king-pulsar', games: 2000, big: 30 })).toHaveTextContent(
      /counts cannot tell its settings apart/,
    );
  });

  it('names a distribution other than the default', async () => {
    expect(await renderCard(Card, { hallTendency: 'high' })).toHaveTextContent(/Setting mix: Event day/);
  });

  it('names contradictory hints instead of a verdict', async () => {
    expect(await renderCard(Card, CONTRADICTION)).toHaveTextContent(
      /^.?These hints contradict each other.*Rainbow.*Entered by you/,
    );
  });
});

it('names the setting distribution as the basis of a verdict with weak evidence', async () => {
  expect(await renderCard(LiveEstimateCard, VALVRAVE)).toHaveTextContent(
    /Nothing yet points to a high setting; the verdict rests on an ordinary day’s settings/,
  );
});

it('says that the evidence is against a high setting beside a continue verdict', async () => {
  expect(await renderCard(LiveEstimateCard, { games: 3000, big: 11, reg: 7 })).toHaveTextContent(
    /Continue for now.*Moderate evidence.*The data leans against a high setting/,
  );
});

it('shows a dash for a setting that the model lacks', async () => {
  const card = await renderCard(LiveEstimateCard, VALVRAVE);
  expect(within(card).getByLabelText('Setting 3 —')).toHaveTextContent('—3');
});

describe('Ask AI', () => {
  it('does not press the card', async () => {
    const [onPress, onAskAi] = [jest.fn(), jest.fn()];
    await renderCard(LiveEstimateCard, VALVRAVE, { onPress, onAskAi });
    await pressButton('Ask AI');
    expect([onPress, onAskAi].map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
  });

  it('is disabled offline', async () => {
    await renderCard(LiveEstimateCard, VALVRAVE, { onAskAi: jest.fn() });
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
  });

  it('is disabled while hints contradict each other', async () => {
    await renderCard(LiveEstimateCard, CONTRADICTION, { onAskAi: jest.fn() });
    expect(screen.getByRole('button', { name: 'Ask AI' })).toBeDisabled();
  });
});
