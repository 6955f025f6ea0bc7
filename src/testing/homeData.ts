import { addDays } from '@/i18n/dates';

import { createOccurrence } from './choreData';

const NEXT_PAYDAY_AT = '2027-01-15T00:00:00Z';
export const BALANCES = { tokens: 85, everyday: 1420, savings: 3850 };

export function createChildPaydayStatus(overrides = {}) {
  return {
    isPayday: false,
    nextPaydayAt: NEXT_PAYDAY_AT,
    tokenCount: 85,
    tokenAmount: 850,
    unpaidTotal: 850,
    paidLine: null,
    ...overrides,
  };
}

export function createFamilyPaydayStatus(overrides = {}) {
  return {
    isPayday: false,
    isDue: false,
    hasRun: false,
    nextPaydayAt: NEXT_PAYDAY_AT,
    total: 1450,
    ...overrides,
  };
}

/** A 9-day streak as fetched on `today`, in the week that starts on `monday`. */
export function createStreakSummary({ today = '2027-01-11', monday = today } = {}) {
  return {
    today,
    length: 9,
    bestLength: 9,
    shieldCount: 2,
    daysUntilShield: 5,
    reachedMilestoneCount: 2,
    nextMilestone: 14,
    isPaused: false,
    week: Array.from({ length: 7 }, (_, offset) => addDays(monday, offset)).map((date) => ({
      date,
      status: date <= today ? 'active' : 'open',
    })),
    notice: null,
    familyLength: 6,
  };
}

export function createChildHome(overrides = {}) {
  return {
    balances: BALANCES,
    streak: createStreakSummary(),
    payday: createChildPaydayStatus(),
    agenda: { occurrences: [createOccurrence()], upcoming: [] },
    ...overrides,
  };
}
