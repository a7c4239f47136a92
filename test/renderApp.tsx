import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { FakeDialogView } from '../dev/fakes/FakeDialogView';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { registerCleanup } from './cleanup';
import { createTestContext, type TestContext, type TestContextOptions } from './createTestContext';
import { FakeDateTimePicker } from './FakeDateTimePicker';

/**
 * Arrange data through the returned context and then call `renderApp`. The app opens its own connection to the
 * same file, so a later write through `context.database` does not refresh its screens.
 */
export function createScreenTestContext(options: TestContextOptions = {}) {
  return createTestContext({ ...options, DateTimePicker: FakeDateTimePicker });
}

/** Mounts the whole app without waiting for it to start. */
export function mountApp({ services }: TestContext) {
  const view = render(
    <>
      <App services={services} />
      <FakeDialogView dialogs={services.dialogs} />
    </>,
  );
  registerCleanup(view.unmount);
  return view;
}

/** Renders the real navigator, and opens `routeName` when it is given. */
export async function renderApp(context: TestContext, routeName?: string, routeParams?: object) {
  const view = mountApp(context);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (routeName) await act(async () => navigationRef.navigate(routeName, routeParams));
  return view;
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export async function typeText(label: string | RegExp, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openDrawerScreen(name: string | RegExp) {
  await pressButton('Open menu');
  // The drawer reveals its content through animated props, which do not reach the test renderer.
  const queryOptions = { includeHiddenElements: true };
  const links = await screen.findAllByRole('link', queryOptions);
  const link = links.find((element) => within(element).queryByText(name, queryOptions));
  await act(async () => fireEvent.press(link));
}

export async function answerDialog(buttonName: string | RegExp) {
  const button = within(await screen.findByTestId('system-dialog')).getByRole('button', { name: buttonName });
  await act(async () => fireEvent.press(button));
}

/** Opens a date or time field and picks `text`, as YYYY-MM-DD or HH:mm. */
export async function pickDateTime(buttonName: string | RegExp, text: string) {
  await pressButton(buttonName);
  const picker = await screen.findByTestId('system-picker');
  await act(async () => fireEvent.changeText(picker, text));
}

/** `time` is a local time in ISO 8601. */
export function setClock({ services }: TestContext, time: string) {
  return act(async () => services.clock.setTime(Date.parse(time)));
}
