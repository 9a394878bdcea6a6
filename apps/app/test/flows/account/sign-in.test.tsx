import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { createAccountApi, signIn, submitCode, submitEmail } from '../../account-api';
import { createFakeAdapters } from '../../fake-adapters';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton, typeText } from '../../interactions';
import { renderApp } from '../../render-app';
import { AUTH_TOKEN, buildUser } from '../../users';

async function renderMore(options) {
  const { api } = createAccountApi(options);
  return { api, ...(await renderApp({ path: 'more', api })) };
}

async function renderSignIn() {
  const context = await renderMore();
  await pressButton('Sign in');
  return context;
}

it('requests a code for the normalised address in the UI language', async () => {
  const { api } = await renderSignIn();
  await submitEmail(' Ｍｉｋａ@Example.com ');
  expect(api['POST /auth/request-code'].mock.lastCall[0].body).toEqual({
    email: 'mika@example.com',
    lang: 'en',
  });
});

it('explains an invalid address', async () => {
  await renderSignIn();
  await submitEmail('mika@');
  expect(screen.getByText('Enter an address like name@example.com')).toBeOnTheScreen();
});

it('shows the error when the server is unreachable', async () => {
  await renderApp({ path: 'more' });
  await pressButton('Sign in');
  await submitEmail();
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
});

it('says how long to wait at the limit', async () => {
  const { api } = await renderSignIn();
  api['POST /auth/request-code'].mockRejectedValue(
    createApiError(429, 'rate_limited', { retryAfterSeconds: 2500 }),
  );
  await submitEmail();
  expect(screen.getByText('Too many requests. Try again in 42 minutes.')).toBeOnTheScreen();
});

it('explains a wrong code and clears it', async () => {
  await renderSignIn();
  await submitEmail();
  await submitCode('000000');
  expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code for another attempt after a server failure', async () => {
  const { api } = await renderSignIn();
  api['POST /auth/verify'].mockRejectedValueOnce(createApiError(503, 'service_unavailable'));
  await submitEmail();
  await submitCode();
  await pressButton('Sign in');
  expect(await screen.findByText('Mika')).toBeOnTheScreen();
});

it('accepts a pasted code with spaces and full-width digits', async () => {
  await renderSignIn();
  await submitEmail();
  await submitCode(' １２３ 456\n');
  expect(screen.getByText('Mika')).toBeOnTheScreen();
});

it('sends a new code only after the countdown', async () => {
  const { api } = await renderSignIn();
  await submitEmail();
  expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  await advanceTime(30_000);
  await pressButton('Send a new code');
  expect(api['POST /auth/request-code']).toHaveBeenCalledTimes(2);
});

it('keeps the token in secure storage only', async () => {
  const { adapters } = await renderMore();
  await signIn();
  await advanceTime(2000);
  expect(await adapters.secureStorage.getItem('auth-token')).toBe(AUTH_TOKEN);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(AUTH_TOKEN);
});

it('sends the token with requests', async () => {
  const { api } = await renderMore();
  await signIn();
  expect(api['GET /me'].mock.lastCall[0].headers.Authorization).toBe(`Bearer ${AUTH_TOKEN}`);
});

it('ignores a token that an earlier installation left in the keychain', async () => {
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setItem('auth-token', AUTH_TOKEN);
  await renderApp({ path: 'more', adapters });
  expect(screen.getByText('You are a guest')).toBeOnTheScreen();
});

it('starts as a guest when the stored user has no token', async () => {
  await renderApp({ path: 'more', records: { 'device/account': buildUser() } });
  expect(screen.getByText('You are a guest')).toBeOnTheScreen();
});

it('returns to the interrupted action', async () => {
  await renderMore();
  await pressButton('My posts');
  await submitEmail();
  await submitCode();
  expect(await screen.findByRole('heading', { name: 'My posts' })).toBeOnTheScreen();
});

it('discards the interrupted action when sign-in is cancelled', async () => {
  await renderMore();
  await pressButton('My posts');
  await pressButton('Back');
  await signIn();
  expect(screen.getByRole('heading', { name: 'More' })).toBeOnTheScreen();
});

describe('a new member', () => {
  beforeEach(async () => {
    await renderMore({ isNewUser: true });
    await signIn();
  });

  it('is told the age rule and can open the community rules', async () => {
    expect(screen.getByText(/you are 18 or older/)).toBeOnTheScreen();
    await pressButton('Community rules');
    expect(screen.getByText('Be respectful')).toBeOnTheScreen();
  });

  it('changes the generated name', async () => {
    await typeText(/^Display name/, ' ぶどう係 ');
    await pressButton('Agree and continue');
    expect(await screen.findByText('ぶどう係')).toBeOnTheScreen();
  });

  it.each(['a', 'a'.repeat(21)])('cannot use the name (%s)', async (name) => {
    await typeText(/^Display name/, name);
    await pressButton('Agree and continue');
    expect(screen.getByText('Use 2 to 20 characters')).toBeOnTheScreen();
  });
});
