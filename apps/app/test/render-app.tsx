import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { createFakeAdapters } from './fake-adapters';
import { advanceTime } from './interactions';
import { prepareDevice } from './prepare-device';

/** Starts the whole app at the deep link `path`. The other options are those of prepareDevice. */
export async function renderApp({ path, adapters = createFakeAdapters(), ...options } = {}) {
  await prepareDevice({ adapters, ...options });
  Linking.getInitialURL.mockResolvedValue(path ? `rokuscope://${path}` : null);
  render(<App adapters={adapters} />);
  await advanceTime();
  await advanceTime();
  return { adapters };
}
