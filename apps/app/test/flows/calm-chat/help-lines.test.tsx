import { LANGUAGES } from '@rokuscope/shared';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HelpLinesScreen } from '@/screens/calm-chat/HelpLinesScreen';
import { updateDevice } from '@/stores/settings/device';
import { advanceTime, pressButton } from '../../interactions';
import { renderApp } from '../../render-app';
import { renderScreen } from '../../render-screen';

it('dials a help line from a chat without messages', async () => {
  await renderApp({ path: 'calm' });
  await pressButton('Help lines');
  await pressButton('Call 0120-683-705');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:0120683705');
});

it.each([
  ['Ambulance 119', '119'],
  ['Police 110', '110'],
  ['0120-279-226', '0120279226'],
  ['1-800-697-3738', '18006973738'],
])('dials %s', async (label, digits) => {
  await renderScreen(HelpLinesScreen);
  await pressButton(`Call ${label}`);
  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${digits}`);
});

it('shows the number when the device cannot place a call', async () => {
  await renderScreen(HelpLinesScreen);
  Linking.openURL.mockRejectedValueOnce(new Error('No handler for the tel scheme'));
  await pressButton('Call 050-3541-6420');
  expect(screen.getByText(/You can dial 050-3541-6420/)).toBeOnTheScreen();
});

it.each(LANGUAGES)('lists the three Japanese lines in %s', async (uiLanguage) => {
  await renderScreen(HelpLinesScreen);
  act(() => updateDevice({ uiLanguage }));
  await advanceTime();
  expect(screen.getAllByText(/^(0120-683-705|050-3541-6420|0120-279-338)$/)).toHaveLength(3);
});
