import { mergeTranscript, sanitizeText, selectRecentTurns } from './transcript';

const CREATED_AT = '2027-01-11T12:00:00Z';
const TIME = Date.parse(CREATED_AT);

function createMessage(id, sender = 'child', overrides = {}) {
  return { id, sender, text: id, createdAt: CREATED_AT, ...overrides };
}

test('a stored reply waits for its event instead of preceding its message', () => {
  const stored = [createMessage('old'), createMessage('sent'), createMessage('reply', 'compass')];
  const exchanges = [{ event: { id: 'sent', text: 'sent' }, createdAt: CREATED_AT }];

  expect(mergeTranscript(stored, exchanges).map(({ id }) => id)).toEqual(['old', 'sent']);
});

test('recent turns leave out an earlier conversation', () => {
  const messages = [
    createMessage('old', 'child', { createdAt: '2027-01-11T11:00:00Z' }),
    createMessage('new'),
  ];

  expect(selectRecentTurns(messages, TIME)).toEqual([{ sender: 'child', text: 'new' }]);
});

test('recent turns of the widest characters leave room in a frame', () => {
  const messages = Array(40).fill(createMessage('語'.repeat(1000)));

  const byteCount = Buffer.byteLength(JSON.stringify(selectRecentTurns(messages, TIME)));

  expect(byteCount).toBeLessThan(20_000);
});

test('sanitizing replaces an unpaired surrogate and keeps emoji and line breaks', () => {
  expect(sanitizeText(' a\ud83db\n🙂\0')).toBe('a b\n🙂');
});
