import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfPreview } from './PdfPreview';

jest.mock('react-native-pdf', () => jest.fn(() => null));

test('opens the file with certificate validation enabled', () => {
  const onError = jest.fn();

  render(<PdfPreview uri="file:///cache/report.pdf" onError={onError} />);

  expect(jest.mocked(Pdf).mock.lastCall?.[0]).toMatchObject({
    source: { uri: 'file:///cache/report.pdf' },
    trustAllCerts: false,
    onError,
  });
});
