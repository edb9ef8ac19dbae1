import {startSession} from '../support/sessions';

test('each tap on the widget is one request to show Home', () => {
  const {device, getServices} = startSession();

  device.tapWidget();
  device.tapWidget();

  expect(getServices().system.getSnapshot().homeRequestCount).toBe(2);
});

test.each(['overlay', 'usageAccess', 'notifications', 'battery'])(
  'openSettings opens the %s setting',
  async target => {
    const {device, getServices} = startSession();

    await getServices().system.openSettings(target);

    expect(device.system.openedSettings).toBe(target);
  },
);

test('openSettings resolves to false on a phone without that screen', async () => {
  const {getServices} = startSession({system: {hasSettingsScreens: false}});

  expect(await getServices().system.openSettings('battery')).toBe(false);
});
