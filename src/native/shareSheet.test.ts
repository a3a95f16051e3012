import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares the file without treating a cancel as a failure', async () => {
  await shareSheet.shareFile({
    uri: 'file:///a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///a.pdf',
    filename: 'a.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
