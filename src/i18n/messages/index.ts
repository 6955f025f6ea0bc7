import { accountsMessages } from './accounts';
import { approvalsMessages } from './approvals';
import { bankMessages } from './bank';
import { businessMessages } from './business';
import { celebrationsMessages } from './celebrations';
import { choresMessages } from './chores';
import { commonMessages } from './common';
import { compassMessages } from './compass';
import { familiesMessages } from './families';
import { homeMessages } from './home';
import { insightsMessages } from './insights';
import { mediaMessages } from './media';
import { memoriesMessages } from './memories';
import { offlineMessages } from './offline';
import { paydayMessages } from './payday';
import { privacyMessages } from './privacy';
import { privateModeMessages } from './privateMode';
import { remindersMessages } from './reminders';
import { settingsMessages } from './settings';
import { streaksMessages } from './streaks';
import { subscriptionsMessages } from './subscriptions';
import { wellbeingMessages } from './wellbeing';

export const messages = {
  ...accountsMessages,
  ...approvalsMessages,
  ...bankMessages,
  ...businessMessages,
  ...celebrationsMessages,
  ...choresMessages,
  ...commonMessages,
  ...compassMessages,
  ...familiesMessages,
  ...homeMessages,
  ...insightsMessages,
  ...mediaMessages,
  ...memoriesMessages,
  ...offlineMessages,
  ...paydayMessages,
  ...privacyMessages,
  ...privateModeMessages,
  ...remindersMessages,
  ...settingsMessages,
  ...streaksMessages,
  ...subscriptionsMessages,
  ...wellbeingMessages,
} as const;
