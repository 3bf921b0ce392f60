import { formatCode, newCode, parseCode } from './code';

const CODE = '0A1B2C3D4E5F60718293A4B5C6D7E8F9';
const SHOWN = '0A1B-2C3D-4E5F-6071-8293-A4B5-C6D7-E8F9';
const shifted = (pattern, by) => SHOWN.replace(pattern, (each) => String.fromCharCode(each.charCodeAt(0) + by));

test('a new code is 32 hex digits, never the same, and reads back as it is shown', () => {
  const codes = Array.from({ length: 200 }, newCode);
  expect(new Set(codes).size).toBe(200);
  for (const code of codes) expect(parseCode(formatCode(code))).toEqual({ code });
  expect(formatCode(CODE)).toBe(SHOWN);
});

test.each([
  ['lower case', SHOWN.toLowerCase()],
  ['no dashes', CODE],
  ['spaces and lines', `\uFEFF ${SHOWN.replaceAll('-', ' \r\n\t\u00a0')}\n`],
  ['the dashes of word processors', SHOWN.replace('-', '\u2013').replace('-', '\u2212').replace('-', '\u00ad')],
  ['quotation marks and a full stop', `“${SHOWN}”.`],
  ['a Japanese keyboard', shifted(/\w/g, 0xfee0).replaceAll('-', 'ー')],
  ['Arabic digits and direction marks', `\u200f${shifted(/\d/g, 0x630)}\u200b`],
  ['letters for the digits that they resemble', SHOWN.replace('0', 'o').replace('0', 'O').replace('1', 'l')],
  ['Cyrillic letters', SHOWN.replaceAll('A', 'А').replaceAll('B', 'В').replaceAll('C', 'с').replaceAll('E', 'Е')],
])('takes a code typed with %s', (_, typed) => expect(parseCode(typed)).toEqual({ code: CODE }));

test('names what is wrong with any other text', () => {
  expect(parseCode(SHOWN.slice(0, -1))).toEqual({ fault: 'length', count: 31 });
  expect(parseCode('')).toEqual({ fault: 'length', count: 0 });
  expect(parseCode(SHOWN.replace('5', 's'))).toEqual({ fault: 'character', character: 's' });
  expect(parseCode(`${SHOWN}👁`)).toEqual({ fault: 'character', character: '👁' });
});
