import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';

import { StartupGate } from '@/shell/StartupGate';

import { createTestDatabase } from './database';
import { createFakeServices } from './fake-services';

/** Lets pending queries and renders finish. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(20));
}

/** Arrange `database` and `device`, then `open` the real routes at a URL. */
export async function createTestApp() {
  const database = await createTestDatabase();
  const { device, services } = createFakeServices();
  const dependencies = { services, openConnection: async () => database.connection };

  async function open(initialUrl = '/') {
    const view = await renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => <StartupGate dependencies={dependencies}>{children}</StartupGate>,
    });
    await flushUpdates();
    return view;
  }

  return { database, device, services, open };
}

export async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function pressInDialog(name: string | RegExp) {
  await fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Chooses the option with `value` in a SelectField or FilterChip. */
export async function selectOption(label: string, value: string) {
  await press(label, 'combobox');
  await fireEvent(screen.getByTestId('picker-wheel'), 'valueChange', value);
  await pressInDialog('Done');
}
