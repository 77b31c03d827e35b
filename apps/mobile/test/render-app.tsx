import type { Schemas } from '@jianlin/api-schema';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { type Integrations, IntegrationsContext } from '@/integrations';
import type { Coordinates } from '@/utils/geo';

import { BKK1, buildAccount } from './builders';
import { FakeApi } from './fake-api';
import { createFakeIntegrations } from './fake-integrations';

// expo-router's testing library replaces Reanimated with a mock that lacks parts of its API.
jest.dontMock('react-native-reanimated');

// Loading the routes here keeps their transformation out of the first test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((key) => routeContext(key));

// Every test starts at the same time, whatever the real clock says or an earlier test did to the fake one.
beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00+07:00') });
});

/** One phone and its server. Configure `api` and `integrations`, then call `launch`. */
export class TestApp {
  readonly api = new FakeApi();
  readonly integrations: jest.MockedObjectDeep<Integrations> = createFakeIntegrations(this.api);

  /** `extraRoutes` adds screens that exist only to test a shared component. */
  constructor(private readonly extraRoutes: Record<string, () => ReactElement> = {}) {}

  /** Renders the real routes. */
  async launch(initialUrl = '/'): Promise<void> {
    renderRouter(
      { appDir: './app', overrides: this.extraRoutes },
      {
        initialUrl,
        wrapper: ({ children }) => (
          <IntegrationsContext value={this.integrations}>{children}</IntegrationsContext>
        ),
      },
    );
    await advanceTime(0);
  }

  /** Lets the cache persist, closes the app, and launches it again after `downtimeMs`. */
  async restart(initialUrl = '/', downtimeMs = 0): Promise<void> {
    await advanceTime(2000);
    screen.unmount();
    jest.setSystemTime(Date.now() + downtimeMs);
    await this.launch(initialUrl);
  }

  /** Makes the next launch start signed in, and returns the account that the API then serves. */
  signIn(overrides: Partial<Schemas['Account']> = {}): Schemas['Account'] {
    const account = buildAccount(overrides);
    this.storeSessionToken();
    this.api.on('GET /me/account', account);
    return account;
  }

  storeSessionToken(token = 'session-token'): void {
    this.integrations.storage.setItem('installation-id', this.integrations.system.generateUuid());
    this.integrations.secureStorage.setItem('session-token', token);
  }

  /** Writes the state that the persisted store `name` loads on the next launch. */
  storeState(name: string, state: object): void {
    this.integrations.storage.setItem(name, JSON.stringify({ state, version: 1 }));
  }

  storeLocation(point: Coordinates = BKK1, savedAt = Date.now()): void {
    this.storeState('user-location', { location: { ...point, source: 'manual', savedAt } });
  }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control, presses it, and lets the resulting promises settle. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export function readTexts(elements: ReturnType<typeof screen.getAllByText>): string[] {
  return elements.map((element) => element.props.children);
}
