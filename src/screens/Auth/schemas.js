import * as v from 'valibot';

import { emailSchema, mobileSchema } from '../../utils/validation';

const IDENTIFIER_MESSAGE = 'Enter your 10-digit mobile number or your e-mail address.';

export const CODE_LENGTH = 6;

export const identifierSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(text => v.is(emailSchema, text) || v.is(mobileSchema, text), IDENTIFIER_MESSAGE),
);

export const codeSchema = v.pipe(v.string(), v.length(CODE_LENGTH, 'Enter all 6 digits.'));

export const AUTH_MESSAGES = {
  invalid_credentials: 'That mobile number, e-mail or password is not right. Try again.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  unauthorized: 'This registration has expired. Go back and send it again.',
};
