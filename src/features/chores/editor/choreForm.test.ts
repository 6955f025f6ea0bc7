import { createChoreSummary } from '@/testing/choreData';

import { convertToFormValues, suggestIcon } from './choreForm';
import { listChoreIdeas } from './choreIdeas';

test.each([
  ['2026-11-20', '2027-01-15'],
  ['2027-01-08', '2027-01-08'],
  ['2027-02-05', '2027-01-08'],
])('a cycle that starts on %s is shown as starting on %s', (cycleStartDate, expectedDate) => {
  const chore = { ...createChoreSummary(), cycleStartDate };

  expect(convertToFormValues(chore, '2027-01-11').cycleStartDate).toBe(expectedDate);
});

test.each([7, 10, 13, 16])('every idea for age %i has an icon of its own', (age) => {
  const icons = listChoreIdeas(age).map(({ title }) => suggestIcon(title));

  expect(icons.length).toBeGreaterThanOrEqual(6);
  expect(icons).not.toContain('star');
});
