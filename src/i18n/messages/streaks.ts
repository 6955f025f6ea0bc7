export const streaksMessages = {
  'streaks.title.child': 'My streak',
  'streaks.title.parent': '{name}’s streak',
  'streaks.length': '{count}-day streak',
  'streaks.none.child': 'Start a streak',
  'streaks.none.parent': 'No streak right now',
  'streaks.none.paused': 'Taking a break',
  'streaks.days': { one: '{count} day', other: '{count} days' },
  'streaks.best': { one: 'Best ever: {count} day', other: 'Best ever: {count} days' },
  'streaks.hint.start': 'A chore or a memory lights the flame',
  'streaks.hint.pending': 'An approved chore lights the flame',
  'streaks.hint.pausedWithoutStreak': 'Paused days never count as missed',
  'streaks.hint.paused': 'Paused, so the streak is safe',
  'streaks.hint.nextShield': {
    one: 'Next shield in {count} day',
    other: 'Next shield in {count} days',
  },
  'streaks.hint.allShields': 'Every shield collected',

  'streaks.notice.shield_used.child': 'A shield covered {day}, so your streak is safe.',
  'streaks.notice.shield_used.parent': 'A shield covered {day}, so the streak is safe.',
  'streaks.notice.reset.child': {
    one: 'Everyone misses a day sometimes. You can light a new flame today!',
    other:
      'You kept it going for {count} days! Everyone misses a day sometimes. You can light a new flame today.',
  },
  'streaks.notice.reset.parent':
    'The {count}-day streak ended on {day}. If that was illness or a holiday, pausing those days brings it back.',

  'streaks.status.open': 'Nothing yet',
  'streaks.status.active': 'Done',
  'streaks.status.pending': 'Waiting',
  'streaks.status.exempt': 'Day off',
  'streaks.status.shielded': 'Shield used',
  'streaks.status.missed': 'Missed',
  'streaks.dayLabel': '{day}: {status}',
  'streaks.calendar.previous': 'Previous month',
  'streaks.calendar.next': 'Next month',

  'streaks.shields': { one: '{count} shield', other: '{count} shields' },
  'streaks.shields.count': '{count} of {maximum} shields',
  'streaks.shields.explanation':
    'A shield keeps the streak safe for one missed day. Every 7 streak days earn another.',

  'streaks.milestones.title': 'Milestones',
  'streaks.milestones.reached': '{count} days: reached',
  'streaks.milestones.unreached': '{count} days: not reached yet',
  'streaks.milestones.next': {
    one: '{count} more day until the flame grows',
    other: '{count} more days until the flame grows',
  },
  'streaks.milestones.complete': 'The flame is as big as it gets!',

  'streaks.family.badge': 'Family Streak {count}',
  'streaks.family.title': 'Family Streak',
  'streaks.family.explanation': 'It grows on days when everyone keeps their streak.',

  'streaks.pause.title': 'Holidays and illness',
  'streaks.pause.explanation':
    'Paused days never break a streak or use a shield. Chores still earn tokens.',
  'streaks.pause.open': 'Pause the streak',
  'streaks.pause.another': 'Add another pause',
  'streaks.pause.missed': 'Pause the missed days',
  'streaks.pause.start': 'First day',
  'streaks.pause.startHint': 'You can go back as far as {date}.',
  'streaks.pause.duration': 'How long',
  'streaks.pause.until': 'The last paused day is {date}.',
  'streaks.pause.submit': 'Pause',
  'streaks.pause.saved': 'Streak paused',
  'streaks.pause.current': 'Paused now',
  'streaks.pause.planned': 'Pause planned',
  'streaks.pause.range': '{start} to {end}',
  'streaks.pause.end': 'End',
  'streaks.pause.endLabel': 'End the pause for {dates}',
  'streaks.pause.endTitle': 'End this pause?',
  'streaks.pause.endMessage': 'Today and the days ahead will count again. Past days stay paused.',
  'streaks.pause.endConfirm': 'End pause',

  'errors.pause_overlaps': 'Some of those days are already paused. Choose other dates.',
} as const;
