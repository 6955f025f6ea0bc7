import { openEnvelope, sealEnvelope } from './envelope';

const KEY = { id: '0a0b0c0d', bytes: new Uint8Array(32).fill(7) };
const TEXT = 'Gran taught me to make crêpes 🥞';

test('an envelope opens with its key and record id', () => {
  expect(openEnvelope([KEY], 'record', sealEnvelope(KEY, 'record', TEXT))).toBe(TEXT);
});

test('the same text never gives the same envelope', () => {
  expect(sealEnvelope(KEY, 'record', TEXT)).not.toBe(sealEnvelope(KEY, 'record', TEXT));
});

test('an envelope moved to another record does not open', () => {
  expect(openEnvelope([KEY], 'other record', sealEnvelope(KEY, 'record', TEXT))).toBeNull();
});

test('an altered envelope does not open', () => {
  const characters = [...sealEnvelope(KEY, 'record', TEXT)];
  const alteredEnvelope = characters.with(40, characters[40] === 'A' ? 'B' : 'A').join('');

  expect(openEnvelope([KEY], 'record', alteredEnvelope)).toBeNull();
});

test.each(['', 'pg1.0a0b0c0d.', 'pg1.0a0b0c0d.!!!', 'pg2.0a0b0c0d.AAAA'])(
  '"%s" does not open',
  (envelope) => {
    expect(openEnvelope([KEY], 'record', envelope)).toBeNull();
  },
);
