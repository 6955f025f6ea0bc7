import { markCelebrationsSeen } from './celebrations';
import { getDate } from './family';
import { createMemory } from './memories';
import { runSql } from './server';

const SHIFT_OFFSET_DAYS = 10_000;

/** Makes each date in `dayOffsets` (-14 to 0) active, without leaving a celebration. */
export async function createActiveDays(child, dayOffsets: number[]) {
  for (const offset of dayOffsets)
    await createMemory(child, 'A good day', { date: getDate(offset) });
  await markCelebrationsSeen(child);
}

/** Moves the family's streak rows one day into the past, as if midnight had passed. */
export async function advanceStreakDay(family) {
  // Two steps, because PostgreSQL checks the primary key after each updated row.
  for (const dayCount of [-SHIFT_OFFSET_DAYS, SHIFT_OFFSET_DAYS - 1]) {
    await runSql(
      `WITH child_days AS (
         UPDATE streak_day SET day = day + :dayCount
         WHERE child_id IN (SELECT id FROM child WHERE family_id = :id))
       UPDATE family_streak_day SET day = day + :dayCount WHERE family_id = :id`,
      { id: family.id, dayCount },
    );
  }
}

export function getStreakCard(page) {
  return page.getByTestId('streak-card').filter({ visible: true });
}
