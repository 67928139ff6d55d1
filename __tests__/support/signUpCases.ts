function buildCases(
  field: string,
  cases: [description: string, value: string, isValid: boolean][],
) {
  return cases.map(([description, value, isValid]) => ({
    description: `${field} ${description}`,
    field,
    value,
    isValid,
  }));
}

/** The form and the real server are both tested against these. */
export const SIGN_UP_CASES = [
  ...buildCases('email', [
    ['with a plus sign and capitals', ' Anna+Sigari@Example.com ', true],
    ['with an accent', 'nicolò@example.com', true],
    ['of 254 characters', `${'a'.repeat(242)}@example.com`, true],
    ['of 255 characters', `${'a'.repeat(243)}@example.com`, false],
    ['without a domain', 'anna@', false],
    ['with a space', 'anna b@example.com', false],
  ]),
  ...buildCases('password', [
    ['of 8 characters', 'a'.repeat(8), true],
    ['of 7 emoji', '🍂'.repeat(7), false],
    ['of 72 bytes', 'è'.repeat(36), true],
    ['of 73 bytes', `${'è'.repeat(36)}a`, false],
  ]),
  ...buildCases('nickname', [
    ['of 2 letters in another script', '葉巻', true],
    ['of 1 character', ' a ', false],
    ['of 24 letters with combining accents', 'e\u0300'.repeat(24), true],
    ['of 25 characters', 'a'.repeat(25), false],
    ['with every allowed symbol', 'J. R_38-x', true],
    ['with an at sign', 'anna@home', false],
  ]),
];
