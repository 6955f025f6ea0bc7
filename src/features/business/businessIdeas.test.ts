import { listBusinessIdeas } from './businessIdeas';

test('the youngest child gets only the simplest ideas', () => {
  expect(listBusinessIdeas(7, 'Maya').map(({ title }) => title)).toEqual([
    'Lemonade stand',
    'Greetings cards',
    'Friendship bracelets',
    'Watering plants',
  ]);
});

test('a name that would exceed the limit is replaced by the title', () => {
  expect(listBusinessIdeas(9, 'x'.repeat(30))[0].design.name).toBe('Washing cars');
});
