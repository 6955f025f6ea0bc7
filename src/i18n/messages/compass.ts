export const compassMessages = {
  'compass.subtitle': 'A computer helper, not a person',
  'compass.noticeLink': 'What your grown-ups can see',
  'compass.placeholder': 'Say anything…',
  'compass.input': 'Message to Compass',
  'compass.send': 'Send',
  'compass.typing': 'Compass is typing',
  'compass.spoken.child': 'You said: {text}',
  'compass.spoken.compass': 'Compass said: {text}',
  'compass.waiting': 'This will send when Compass is back',
  'compass.loadEarlier': 'Load earlier messages',
  'compass.lockedMessage': 'Locked message',
  'compass.keyless': 'This device has no family key, so these chats aren’t saved. Tap to add it.',
  'compass.break':
    'We’ve been chatting for an hour. Time for a break? Have a stretch, get a drink or find someone to talk to.',
  'compass.emptyTitle': 'Hi, {name}!',
  'compass.emptyMessage': 'Good days, bad days, worries or jokes. What’s on your mind?',
  'compass.starters':
    'I had a good day\nI’m worried about something\nTell me a joke\nWhat are you?',
  'compass.offline': 'Compass needs the internet. The help card still works.',
  'compass.connecting': 'Connecting to Compass…',
  'compass.lapsed': 'Compass is paused for now. The help card still works.',
  'compass.disabledTitle': 'Compass is switched off',
  'compass.disabledMessage':
    'Your grown-up has switched Compass off for now. You can still use the help card any time.',

  'compass.notice.welcome': 'Before we chat',
  'compass.notice.agree': 'OK, I understand',
  'compass.notice.computer.title': 'Compass is a computer',
  'compass.notice.computer.text': 'It isn’t a person or a doctor, and it can get things wrong.',
  'compass.notice.alerts.title': 'If you might not be safe',
  'compass.notice.alerts.text':
    'Your grown-ups get an alert, usually with that message. If it’s about someone at home, or you ask, Compass tries to leave your words out. It always tells you what it sent.',
  'compass.notice.summary.title': 'Once a week',
  'compass.notice.summary.text': 'They get a short note about your week, without your words.',
  'compass.notice.copy.title': 'If they ask for a copy',
  'compass.notice.copy.text':
    'Chats are kept for 30 days. Your grown-ups can’t scroll through them here, but they can ask for a copy. We tell you if they do.',

  'compass.report.open': 'Report this reply',
  'compass.report.title': 'What was wrong?',
  'compass.report.message':
    'The people who run Pennyglow may read this reply, to make Compass better. Your grown-ups aren’t told.',
  'compass.report.upsetting': 'It upset me',
  'compass.report.wrong': 'It wasn’t true',
  'compass.report.confusing': 'It didn’t make sense',
  'compass.report.thanks': 'Thanks for telling us',

  'activities.title': 'Things to try',
  'activities.breathing': 'Breathe slowly',
  'activities.breathing.hint': 'Five slow breaths',
  'activities.worry_plan': 'Make a plan',
  'activities.worry_plan.hint': 'Turn a worry into one small step',
  'activities.friend_script': 'What to say',
  'activities.friend_script.hint': 'Find the words for a friend',
  'activities.save_memory': 'Save a moment',
  'activities.save_memory.hint': 'Keep it in your Memory Jar',

  'breathing.ready': 'Get comfy',
  'breathing.readyHint': 'Let your shoulders drop.\nStop whenever you like.',
  'breathing.in': 'Breathe in',
  'breathing.inHint': 'Through your nose, like smelling a flower',
  'breathing.out': 'Breathe out',
  'breathing.outHint': 'Slowly, like cooling hot soup',
  'breathing.finished': 'All done',
  'breathing.finishedHint': 'How does your body feel now?',
  'breathing.progress': 'Breath {number} of {total}',
  'breathing.start': 'Start',
  'breathing.stop': 'Stop',
  'breathing.again': 'Go again',

  'worryPlan.progress': 'Step {number} of {total}',
  'worryPlan.topicQuestion': 'What is the worry about?',
  'worryPlan.stepQuestion': 'What’s one small thing you could try?',
  'worryPlan.helperQuestion': 'Who could help?',
  'worryPlan.timeQuestion': 'When will you start?',
  'worryPlan.school': 'School or a test',
  'worryPlan.school.steps':
    'Practise for ten minutes\nAsk about the bit I’m stuck on\nGet my things ready early',
  'worryPlan.friends': 'Friends',
  'worryPlan.friends.steps':
    'Say how I feel, kindly\nAsk someone to do something with me\nTake a little break from it',
  'worryPlan.home': 'Something at home',
  'worryPlan.home.steps':
    'Tell someone I trust\nGo somewhere I feel calm\nDraw or write how I feel',
  'worryPlan.night': 'Bedtime or the dark',
  'worryPlan.night.steps':
    'Take five slow breaths in bed\nAsk for a small light\nRead something cosy first',
  'worryPlan.other': 'Something else',
  'worryPlan.other.steps':
    'Say the worry out loud to someone\nMove about for ten minutes\nDo the first tiny bit',
  'worryPlan.helpers': 'A grown-up at home\nA teacher\nA friend\nAnother grown-up I trust',
  'worryPlan.times': 'Right now\nLater today\nTomorrow',
  'worryPlan.finished': 'One small step is enough',
  'worryPlan.result': 'Your plan',
  'worryPlan.resultStep': 'My small step',
  'worryPlan.resultHelper': 'Who can help',
  'worryPlan.resultTime': 'When',
  'worryPlan.resultHint': 'If the worry is big or keeps coming back, talk to a grown-up today.',

  'friendScript.question': 'What’s happening?',
  'friendScript.result': 'You could say',
  'friendScript.join': 'I want to join in',
  'friendScript.join.lines':
    'That looks fun. Can I join in?\nCan I play the next round?\nDo you want to sit together at lunch?',
  'friendScript.join.tip': 'If they say no, it doesn’t mean never. Try someone else today.',
  'friendScript.argument': 'We fell out',
  'friendScript.argument.lines':
    'I don’t like it when we fall out. Can we talk?\nI felt upset when that happened. How did you feel?\nCan we start again?',
  'friendScript.argument.tip': 'Pick a quiet moment, when you have both calmed down.',
  'friendScript.apology': 'I want to say sorry',
  'friendScript.apology.lines':
    'I’m sorry for what I did. It wasn’t fair.\nHow can I make it better?\nNext time I’ll do it differently.',
  'friendScript.apology.tip': 'Your friend might need some time. That’s OK.',
  'friendScript.boundary': 'I want them to stop',
  'friendScript.boundary.lines':
    'Stop. I don’t like that.\nThat isn’t funny to me.\nNo thanks. I’m going to do something else.',
  'friendScript.boundary.tip': 'If they don’t stop, tell a grown-up. That isn’t telling tales.',
  'friendScript.comfort': 'My friend is sad',
  'friendScript.comfort.lines':
    'You seem sad. Do you want to talk?\nI can just sit with you.\nShall we tell a grown-up together?',
  'friendScript.comfort.tip': 'If your friend isn’t safe, tell a grown-up, even if it’s a secret.',

  'errors.compass_disabled': 'Compass is switched off for now.',
  'errors.compass_agreement_required': 'Please read “What your grown-ups can see” first.',
  'errors.compass_rate_limited': 'That’s a lot of messages! Wait a minute, then try again.',
} as const;
