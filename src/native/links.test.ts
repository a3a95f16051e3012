import { Linking } from 'react-native';

import { links } from './links';
import NativeDeviceBridge from './specs/NativeDeviceBridge';

jest.mock('./specs/NativeDeviceBridge', () => ({ getSceneLaunchUrl: jest.fn() }));

test('gives the link that opened the iOS scene', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(NativeDeviceBridge.getSceneLaunchUrl).mockResolvedValue('evenwave://sign-in');

  expect(await links.getInitialUrl()).toBe('evenwave://sign-in');
});

test('gives the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('evenwave://sign-in');

  expect(await links.getInitialUrl()).toBe('evenwave://sign-in');
});

test('passes on a link that arrives while the app runs', () => {
  const listener = jest.fn();
  links.onUrl(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'evenwave://sign-in' });

  expect(listener).toHaveBeenCalledWith('evenwave://sign-in');
});

test('hands a phone number to the system', async () => {
  await links.openUrl('tel:+447700900123');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
});
