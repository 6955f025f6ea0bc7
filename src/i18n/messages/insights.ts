export const insightsMessages = {
  'insights.title': 'Week by week',
  'insights.thisWeek': 'This week',
  'insights.weekRange': '{start} – {end}',
  'insights.previousWeek': 'Previous week',
  'insights.nextWeek': 'Next week',
  'insights.total': '{total} in {count} weeks',
  'insights.metric.choreCount': 'Chores done',
  'insights.metric.earned': 'Earned',
  'insights.metric.saved': 'Saved',
  'insights.metric.spent': 'Spent',
  'insights.empty.title': 'Nothing to chart yet',
  'insights.empty.message': 'Charts appear once {name} has an approved chore or some money.',
} as const;
