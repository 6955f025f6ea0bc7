import { ApiError } from '@/api/errors';
import { findMessage } from '@/i18n/translate';

import specification from '../../../server/openapi.json';

import { translateError } from './ErrorNotice';

test('every error code of the server has a message', () => {
  const codes = specification.components.schemas.ErrorResponse.properties.code.enum;

  expect(codes.filter((code) => findMessage(`errors.${code}`, {}) === undefined)).toEqual([]);
});

test('details fill the message of an error', () => {
  const error = new ApiError('profile_locked', 'locked', {}, { minutes: 12 });

  expect(translateError(error)).toContain('12');
});
