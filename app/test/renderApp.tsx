import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { dismissDialog } from '../services/dialog';
import { useChosenQuality } from '../services/orders';
import { clearPictures } from '../services/pictureCache';
import { queryClient } from '../services/queryClient';
import { useSession } from '../services/session';
import { useSettings } from '../services/settings';
import { useToast } from '../services/toast';
import { TOKEN } from './fakeRoutes';
import { server } from './fakeServer';
import { phone } from './phone';

configure({ asyncUtilTimeout: 45_000 });
notifyManager.setScheduler(queueMicrotask);

// The app's stores and queries change when the server answers, which no act() can enclose.
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) || logError(message, ...rest);

afterEach(async () => {
  cleanup();
  dismissDialog();
  useSession.setState({ token: null });
  for (const store of [useSettings, useToast, useChosenQuality]) store.setState(store.getInitialState());
  onlineManager.setOnline(true);
  queryClient.clear();
  await clearPictures();

  await AsyncStorage.clear();
  jest.clearAllMocks();
});

/** Starts the whole app against the fake server, and waits for its first page. */
export async function renderApp({ signedIn = true } = {}) {
  if (signedIn) phone.keychain.set('session', TOKEN);
  render(<App />);
  await screen.findAllByRole('heading');
  if (signedIn) await settled();
}

/** Waits until no query is on its way. */
export async function settled() {
  do await act(() => new Promise((resolve) => setTimeout(resolve, 5)));
  while (queryClient.isFetching());
}

export function setOnline(online) {
  server.unreachable = !online;
  act(() => onlineManager.setOnline(online));
}

/** Presses the first control with this accessibility label, once it is there. */
export async function press(label) {
  const [control] = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const [field] = (await screen.findAllByLabelText(label)).filter((found) => found.type === 'TextInput');
  await act(async () => fireEvent.changeText(field, text));
}

export const see = async (text) => (await screen.findAllByText(text))[0];
