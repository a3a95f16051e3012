import { configure, render } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';

import { App } from '../App';
import type { PlatformComponents } from '../src/shared/services/PlatformComponents';
import type { Services } from '../src/shared/services/Services';

configure({ asyncUtilTimeout: 15_000 });

const FAKE_COMPONENTS: PlatformComponents = {
  DateTimePicker: ({ isVisible, onConfirm }) =>
    isVisible ? <TextInput aria-label="Picker value" onChangeText={onConfirm} /> : null,
  WebPage: ({ url }) => <Text>{url}</Text>,
  PdfPreview: ({ uri }) => <Text>{uri}</Text>,
};

export const renderApp = (services: Services) =>
  render(<App services={services} components={FAKE_COMPONENTS} />);
