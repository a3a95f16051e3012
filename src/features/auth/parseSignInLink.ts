import { CODE_LENGTH, extractCode, isEmailAddress } from './authSchemas';
import type { EmailProof } from './signIn';

const readParameter = (query: string, name: string): string => {
  const encodedValue = query.match(new RegExp(`(?:^|&)${name}=([^&]*)`))?.[1] ?? '';
  try {
    return decodeURIComponent(encodedValue);
  } catch {
    return '';
  }
};

/**
 * Parses `evenwave://sign-in?email=…&code=…`, and returns null for any other URL. It uses patterns
 * because React Native's `URL` class does not parse custom schemes.
 */
export const parseSignInLink = (url: string): EmailProof | null => {
  const query = url.match(/^evenwave:\/\/sign-in\/?\?([^#]*)/)?.[1] ?? '';
  const email = readParameter(query, 'email').toLowerCase();
  const code = readParameter(query, 'code');
  const isCode = code.length === CODE_LENGTH && extractCode(code) === code;
  return isCode && isEmailAddress(email) ? { email, code } : null;
};
