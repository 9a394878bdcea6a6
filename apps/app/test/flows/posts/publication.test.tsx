import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { draftCollection } from '@/stores/posts/drafts';
import { createAccountApi, signIn } from '../../account-api';
import { createApiError } from '../../fake-api';
import { advanceTime, pressButton, pressKeys, typeText } from '../../interactions';
import { buildPost, createFailingHandler, returnToForeground } from '../../posts';
import { renderApp } from '../../render-app';

const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
const RESPONSE_DELAY_MS = 10_000;

const returnStoredPost = () => buildPost({ text: 'Full house' });

/** Returns a function that sets the handler of GET /posts/<the draft's id>. Without one, that request fails. */
async function writeDraft(createPost) {
  const { api, user } = createAccountApi();
  api['POST /posts'] = createPost;
  await renderApp({ path: 'compose', user, api });
  await typeText('Your post', 'Full house');
  const [{ id }] = draftCollection.listLoaded();
  return (getPost) => (api[`GET /posts/${id}`] = getPost);
}

describe('Back during a slow request', () => {
  async function leaveWhileSending(getResponse) {
    await writeDraft(() =>
      new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS)).then(getResponse),
    );
    await pressButton('Publish');
    await pressButton('Back');
  }

  it('says that the post is still being sent', async () => {
    await leaveWhileSending(returnStoredPost);
    expect(await screen.findByText(/Still sending/)).toBeOnTheScreen();
    await advanceTime(RESPONSE_DELAY_MS);
  });

  it('removes the draft when the response arrives', async () => {
    await leaveWhileSending(returnStoredPost);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(draftCollection.listLoaded()).toEqual([]);
  });

  it('says Not sent when the server rejects the post', async () => {
    await leaveWhileSending(createFailingHandler(createApiError(429, 'post_limit_reached')));
    await advanceTime(RESPONSE_DELAY_MS);
    expect(screen.getByText(/Not sent/)).toBeOnTheScreen();
  });
});

describe('after a lost response', () => {
  let setPostHandler;

  beforeEach(async () => {
    setPostHandler = await writeDraft(createFailingHandler(NETWORK_ERROR));
  });

  it('says Published when the server has the post', async () => {
    setPostHandler(returnStoredPost);
    await pressButton('Publish');
    expect(await screen.findByText('Published')).toBeOnTheScreen();
  });

  it('says Not sent when the server does not have it', async () => {
    setPostHandler(createFailingHandler(createApiError(404, 'not_found')));
    await pressButton('Publish');
    expect(await screen.findByText(/Not sent/)).toBeOnTheScreen();
  });

  it('says that the outcome is unknown when the server cannot be asked', async () => {
    await pressButton('Publish');
    expect(await screen.findByText('This post may already be public')).toBeOnTheScreen();
  });

  it('closes Compose once the post turns out to be public', async () => {
    await pressButton('Publish');
    setPostHandler(returnStoredPost);
    await returnToForeground();
    expect([screen.queryByLabelText('Your post'), draftCollection.listLoaded()]).toEqual([null, []]);
  });

  it('keeps an edit that the public post does not have', async () => {
    await pressButton('Publish');
    await typeText('Your post', 'Full house by noon');
    setPostHandler(returnStoredPost);
    await returnToForeground();
    expect(draftCollection.listLoaded()).toMatchObject([
      { text: 'Full house by noon', isUnconfirmed: false },
    ]);
  });
});

it('reopens the draft after the member has had to sign in again', async () => {
  await writeDraft(createFailingHandler(createApiError(401, 'unauthorized')));
  await pressButton('Publish');
  await signIn();
  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Full house');
});

it.each([
  ['Lottery', { drawnNumber: 148, entrantCount: null }],
  ['Other', null],
])('with a lottery number and the tag %s, sends %j', async (finalTag, expectedLottery) => {
  const createPost = jest.fn();
  await writeDraft(createPost);
  await pressButton('Lottery');
  await pressButton('Number (optional)');
  await pressKeys('148');
  await pressButton('Save');
  await pressButton(finalTag);
  await pressButton('Publish');
  expect(createPost.mock.lastCall[0].body.lottery).toEqual(expectedLottery);
});

it('erases the open draft when the account was deleted on another device', async () => {
  await writeDraft(createFailingHandler(createApiError(401, 'account_deleted')));
  await pressButton('Publish');
  await advanceTime(2000);
  expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain('Full house');
});
