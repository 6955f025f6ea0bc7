import { accountsFeature } from '@/features/accounts/feature';
import { approvalsFeature } from '@/features/approvals/feature';
import { bankFeature } from '@/features/bank/feature';
import { businessFeature } from '@/features/business/feature';
import { celebrationsFeature } from '@/features/celebrations/feature';
import { choresFeature } from '@/features/chores/feature';
import { compassFeature } from '@/features/compass/feature';
import { familiesFeature } from '@/features/families/feature';
import { homeFeature } from '@/features/home/feature';
import { insightsFeature } from '@/features/insights/feature';
import { mediaFeature } from '@/features/media/feature';
import { memoriesFeature } from '@/features/memories/feature';
import { paydayFeature } from '@/features/payday/feature';
import { privacyFeature } from '@/features/privacy/feature';
import { privateModeFeature } from '@/features/privateMode/feature';
import { remindersFeature } from '@/features/reminders/feature';
import { settingsFeature } from '@/features/settings/feature';
import { streaksFeature } from '@/features/streaks/feature';
import { subscriptionsFeature } from '@/features/subscriptions/feature';
import { wellbeingFeature } from '@/features/wellbeing/feature';

/** An earlier feature's provider wraps a later one's. */
export const FEATURES = [
  privateModeFeature,
  familiesFeature,
  accountsFeature,
  settingsFeature,
  subscriptionsFeature,
  privacyFeature,
  celebrationsFeature,
  mediaFeature,
  bankFeature,
  streaksFeature,
  choresFeature,
  memoriesFeature,
  businessFeature,
  paydayFeature,
  approvalsFeature,
  wellbeingFeature,
  compassFeature,
  homeFeature,
  insightsFeature,
  remindersFeature,
];
