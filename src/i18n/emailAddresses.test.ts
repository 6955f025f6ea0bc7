import { formatEmailAddress } from './emailAddresses';

test('an address can wrap at punctuation but not inside its domain', () => {
  const parts = formatEmailAddress('ada.okafor@example.co.uk').split('\u200B');

  expect(parts).toEqual(['ada', '.okafor', '@example.co.uk']);
});
