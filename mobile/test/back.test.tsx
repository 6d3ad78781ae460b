import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { happen, press, runApp } from './support/run-app';

const app = runApp();
const isAndroid = Platform.OS === 'android';

/** Android's Back, which goes to an open modal first. An iPhone has only the buttons on screen. */
function goBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (!isAndroid) return press(modal ? 'Close' : 'Back');
  return happen(() => (modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress')));
}

test('Back asks before typed text is lost, closes that question, and leaves one screen at a time', async () => {
  await app.open('/blocked', '/blocked/import');
  await happen(() => fireEvent.changeText(screen.getByLabelText('Paste a list'), '203.0.113.50'));
  await goBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  await goBack();
  expect([app.path(), screen.queryByText('Discard your changes?')]).toEqual(['/blocked/import', null]);

  await goBack();
  await press('Discard');
  expect(app.path()).toBe('/blocked');
  await goBack();
  expect(app.path()).toBe('/dashboard');
});

test('Back in the set-up goes to the step before', async () => {
  await app.open(`/setup?domainId=${app.records.domains[0].id}&step=connect`);
  await goBack();
  expect(screen.getByRole('heading', { name: 'Verify it works' })).toBeVisible();
});

if (isAndroid) {
  test('Back goes from another tab to the Dashboard, and only from there out of the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    await app.open();
    await press('Settings', 'tab');
    await goBack();
    expect([app.path(), exitApp.mock.calls.length]).toEqual(['/dashboard', 0]);
    await goBack();
    expect([app.path(), exitApp.mock.calls.length]).toEqual(['/dashboard', 1]);
  });
}
