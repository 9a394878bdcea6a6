import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { trackScreenView } from '@/stores/settings/tracking';
import { advanceTime, pressButton } from '../interactions';
import { renderApp } from '../render-app';

jest.mock('@/stores/settings/tracking', () => ({
  ...jest.requireActual('@/stores/settings/tracking'),
  trackScreenView: jest.fn(),
}));

function getRouteName() {
  return trackScreenView.mock.lastCall?.[0];
}

beforeEach(() => trackScreenView.mockClear());

it.each([
  ['feed', 'Feed'],
  ['guide', 'Guide'],
  ['posts/unknown', 'Post'],
  ['halls/unknown', 'Hall'],
  ['models/unknown', 'Model'],
  ['cards/unknown', 'CardDetail'],
  ['sessions/new', 'PlaySessionSetup'],
  ['sessions/unknown', 'PlaySession'],
  ['estimates/unknown', 'EstimateResult'],
  ['hall-analyses/unknown', 'HallAnalysis'],
  ['guide/topics/unknown', 'GuideTopic'],
  ['unknown', 'Estimate'],
  ['posts/%E0%A4', 'Estimate'],
])('starts at %s on the %s screen', async (path, routeName) => {
  await renderApp({ path });
  expect(getRouteName()).toBe(routeName);
});

it('goes back from a linked screen to the tabs', async () => {
  await renderApp({ path: 'help-lines' });
  await pressButton('Back');
  expect(getRouteName()).toBe('Estimate');
});

it('waits for a link that the system reports late', async () => {
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 1000, 'rokuscope://help-lines')),
  );
  await renderApp();
  await advanceTime(1000);
  expect(getRouteName()).toBe('HelpLines');
});

it('opens a link while the app is running', async () => {
  await renderApp();
  act(() => Linking.addEventListener.mock.lastCall[1]({ url: 'rokuscope://help-lines' }));
  await advanceTime();
  expect(getRouteName()).toBe('HelpLines');
});
