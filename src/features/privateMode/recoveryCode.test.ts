import fc from 'fast-check';

import { deriveFamilyKey, generateRecoveryCode, parseRecoveryCode } from './recoveryCode';

const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const CODE = '000G-40R4-0M30-E209-185G-R38E-1YZ4-BJS6';

test('a generated code parses as itself', () => {
  const code = generateRecoveryCode();

  expect(parseRecoveryCode(code)).toBe(code);
});

test('letter case, separators and look-alike characters are accepted', () => {
  const typedCode = ` ${CODE.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l')}\n`;

  expect(parseRecoveryCode(typedCode)).toBe(CODE);
});

test('any one wrong character is detected', () => {
  const characters = [...CODE.replaceAll('-', '')];
  const property = fc.property(fc.nat(31), fc.constantFrom(...ALPHABET), (index, character) => {
    fc.pre(characters[index] !== character);
    expect(parseRecoveryCode(characters.with(index, character).join(''))).toBeNull();
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an incomplete code is refused', () => {
  expect(parseRecoveryCode(CODE.slice(0, -1))).toBeNull();
});

test('different codes give different key ids', () => {
  expect(deriveFamilyKey(generateRecoveryCode()).id).not.toBe(deriveFamilyKey(CODE).id);
});
