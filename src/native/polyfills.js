import 'intl-pluralrules';
import 'react-native-get-random-values';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Hermes lacks these. i18next needs the plural rules, UUIDs the random values, and the PDF and
// import code the other two.
Object.assign(globalThis, { TextDecoder, structuredClone });
