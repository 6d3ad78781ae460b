import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { phone, PUSH_TOKEN } from './support/phone';
import { happen, press, runApp } from './support/run-app';

const app = runApp();

const pushOf = ({ id, kind, domainId, targetId }) => ({ notificationId: id, kind, domainId, targetId });

describe('a tapped push', () => {
  test('acceptance check 9: lead triage from a push, on a cold start', async () => {
    const [lead] = app.records.leads;
    await app.open();
    expect([app.path(), phone.badge]).toEqual(['/dashboard', 2]);
    app.close();

    phone.tapPush(pushOf(app.records.notifications[0]));
    await app.launch();
    expect(app.path()).toBe(`/leads/${lead.id}`);
    expect(screen.getByText('asdf@throwaway.example')).toBeVisible();
    expect(screen.getByText('82')).toBeVisible();
    await press(/^Fake/);
    expect([lead.label, phone.badge]).toEqual(['fake', 1]);
    await press('Back');
    expect(app.path()).toBe('/dashboard');
    app.close();

    // Android can hand the same tap over again.
    phone.tapPush(pushOf(app.records.notifications[0]));
    await app.launch();
    expect(app.path()).toBe('/dashboard');
  });

  test('waits for the sign-in, and a tap while the app is open goes straight there', async () => {
    phone.tapPush(pushOf(app.records.notifications[1]));
    await app.launch();
    expect(app.path()).toBe('/sign-in');
    await app.signIn();
    expect(app.path()).toBe(`/visitor/${app.records.visitors[0].id}`);

    await happen(() => phone.tapPush(pushOf(app.records.notifications[0])));
    expect([app.path(), phone.badge]).toEqual([`/leads/${app.records.leads[0].id}`, 0]);
  });

  const tap = (target) => happen(() => phone.tapPush({ ...pushOf(app.records.notifications[0]), ...target }));

  test("of a spike opens that day's fake clicks", async () => {
    await app.open();
    await tap({ kind: 'fraudSpike', day: '2026-12-24' });
    expect(screen.getByRole('button', { name: 'Remove filter Day: Dec 24, 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Fake' })).toBeChecked();
  });

  test('of a failed block opens that block, with Retry', async () => {
    const { id } = Object.assign(app.records.blocks[0], { syncState: 'failed', syncReason: 'platform_error' });
    await app.open();
    await tap({ kind: 'syncFailed', targetId: id });
    expect(screen.getByRole('heading', { name: '203.0.113.9' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Retry|again/ })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  const pushSwitch = () => screen.getByLabelText('Push notifications');
  // The native switch holds its state in `on` on Android, and in `value` on iOS.
  const isSwitchOn = () => pushSwitch().props.on ?? pushSwitch().props.value;
  const switchOn = () => happen(() => fireEvent(pushSwitch(), 'valueChange', true));

  test.each([
    ['Expo gives no token', (isBroken) => (phone.hasPushToken = !isBroken)],
    ['the server fails', (isBroken) => (app.api.faults.registerPushToken = isBroken ? 'internal_error' : undefined)],
  ])('shows pushes as off when %s, and the switch tries again', async (_name, setBroken) => {
    setBroken(true);
    await app.open('/settings');
    await switchOn();
    expect(isSwitchOn()).toBe(false);
    expect(screen.getByText('This phone could not be set up for notifications')).toBeVisible();

    setBroken(false);
    await switchOn();
    expect(isSwitchOn()).toBe(true);
    expect(app.api.pushTokens()).toEqual([PUSH_TOKEN]);
  });

  test("shows pushes as off when they are denied, and leads to the phone's settings", async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    phone.answerToPrompt = 'denied';
    await app.open('/settings');
    expect(isSwitchOn()).toBe(false);
    await switchOn();
    expect(openSettings).toHaveBeenCalled();
  });

  test("sends a test push, and gives Expo's error when it is refused", async () => {
    await app.open('/settings');
    await press(/^Send a test push/);
    expect(screen.getByText(/^Test sent/)).toBeOnTheScreen();

    app.records.pushRefusal = { code: 'InvalidCredentials', message: 'No key was found.' };
    await press(/^Send a test push/);
    expect(screen.getByText(/InvalidCredentials\. No key was found/)).toBeVisible();
  });
});
