import { convertToFormValues } from './choreForm';

import { createChoreSummary } from '@/testing/choreData';

test.each([
  ['2026-11-20', '2027-01-15'],
  ['2027-01-08', '2027-01-08'],
  ['2027-02-05', '2027-01-08'],
])('a cycle that starts on %s is shown as starting on %s', (cycleStartDate, expectedDate) => {
  const chore = { ...createChoreSummary(), cycleStartDate };

  expect(convertToFormValues(chore, '2027-01-11').cycleStartDate).toBe(expectedDate);
});
