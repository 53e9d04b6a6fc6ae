import { hasValidGstinCheckDigit, isValidGstin, isValidPan, normalizeTaxId } from '../taxIds';

test('normalizeTaxId upper-cases and removes whitespace', () => {
  expect(normalizeTaxId(' 27 aapfu0939f 1zv ')).toBe('27AAPFU0939F1ZV');
});

describe('isValidGstin', () => {
  test.each([
    ['lower case', '27aapfu0939f1zv'],
    ['state code 38', '38AAPFU0939F1ZV'],
    ['state code 97', '97AAPFU0939F1ZV'],
    ['a government body with a PAN', '07AAAGM0289C1DL'],
    ['a government body with a TAN', '07DELA12345B1D5'],
    ['a wrong check digit', '27AAPFU0939F1ZA'],
  ])('accepts %s', (_, gstin) => {
    expect(isValidGstin(gstin)).toBe(true);
  });

  test.each([
    ['state code 00', '00AAPFU0939F1ZV'],
    ['state code 39', '39AAPFU0939F1ZV'],
    ['14 characters', '27AAPFU0939F1Z'],
    ['a TAN with Z in position 14', '07DELA12345B1Z5'],
    ['null', null],
  ])('rejects %s', (_, gstin) => {
    expect(isValidGstin(gstin)).toBe(false);
  });
});

describe('hasValidGstinCheckDigit', () => {
  test.each(['27AAPFU0939F1ZV', '29AAGCB7383J1Z4'])('accepts %s', gstin => {
    expect(hasValidGstinCheckDigit(gstin)).toBe(true);
  });

  test('detects transposed digits', () => {
    expect(hasValidGstinCheckDigit('27AAPFU9039F1ZV')).toBe(false);
  });
});

describe('isValidPan', () => {
  test('accepts lower case with spaces', () => {
    expect(isValidPan(' aapfu 0939f')).toBe(true);
  });

  test('rejects a TAN', () => {
    expect(isValidPan('DELA12345B')).toBe(false);
  });
});
