import './src/native/polyfills';

import { API_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { registerBackgroundHandlers } from './src/app/backgroundHandlers';
import { resolveApiUrl } from './src/native/apiUrl';
import { createPhoneServices, PHONE_COMPONENTS } from './src/native/phoneServices';
import { initializeLocalization } from './src/shared/localization/initializeLocalization';

const services = createPhoneServices(resolveApiUrl(API_URL, __DEV__));
initializeLocalization(services.deviceInfo.getRegionSettings());
registerBackgroundHandlers(services);

const PhoneApp = () => createElement(App, { services, components: PHONE_COMPONENTS });

AppRegistry.registerComponent(appName, () => PhoneApp);
