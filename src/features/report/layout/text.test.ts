import { TEXT_STYLES } from './shapes';
import { createTypesetter } from './text';

const STYLE = { ...TEXT_STYLES.body, size: 1 };
const { wrapText } = createTypesetter(character => (/[ -~é□]/.test(character) ? 1 : undefined));

test.each([
  ['breaks at spaces', 'one two three four', ['one two', 'three four']],
  ['breaks a word that is wider than the line', 'abcdefghijklm', ['abcdefghij', 'klm']],
  ['keeps line breaks and empty lines', 'a\r\n\nb', ['a', '', 'b']],
  ['marks each character that the font lacks', 'a😴癫b', ['a□□b']],
  ['composes a letter with its accent', 'e\u0301', ['é']],
  ['drops a direction override', '\u202e500 mg', ['500 mg']],
  ['prints a tab as a space', 'a\tb', ['a b']],
])('%s', (_, text, expectedLines) => {
  expect(wrapText(text, STYLE, 10)).toEqual(expectedLines);
});
