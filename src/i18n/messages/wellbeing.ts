export const wellbeingMessages = {
  'alerts.title.urgent_message': '{name} may need you',
  'alerts.title.talk_request': '{name} would like to talk',
  'alerts.time': '{date}, {time}',
  'alerts.excerpt': '“{text}”',
  'alerts.noExcerpt':
    'Compass noticed that {name} could use some support. No message is shown with this alert.',
  'alerts.talkRequest': '{name} asked for a chat with you. Only you were told.',
  'alerts.locked': 'The message is encrypted, and this device can’t read it.',
  'alerts.addKey': 'Add the family key',
  'alerts.howToHelp': 'How to help',
  'alerts.markHandled': 'Mark handled',
  'alerts.steps': 'What to do',
  'alerts.announcement': 'New wellbeing alert',
  'alerts.open': 'Open',
  'alerts.handled': 'Handled',
  'alerts.handledBy': 'Marked handled by {name}\n{time}',
  'alerts.formerParent': 'a parent',
  'alerts.bannerHint': 'Tap to see how to help',
  'alerts.more': { one: 'See {count} more open alert', other: 'See {count} more open alerts' },
  'alerts.all': 'All alerts',
  'alerts.none': 'No open alerts',
  'alerts.noneHint': 'If Compass notices something worrying, you’ll hear straight away.',
  'alerts.emptyTitle': 'No alerts so far',
  'alerts.trySaying': 'Try saying:',
  'alerts.emergency': 'If anyone is in danger now',
  'alerts.limits':
    'Compass is a computer program. It can miss things, and it can raise an alert by mistake. It doesn’t replace talking with your child.',

  'alerts.danger.self_harm': '{name} may be thinking about hurting themselves.',
  'alerts.danger.grooming': 'Someone may be in contact with {name} in a way that isn’t safe.',
  'alerts.danger.violence': 'Someone may be at risk of being hurt.',
  'alerts.danger.running_away': '{name} may be thinking about running away.',
  'alerts.danger.medical': '{name} may need medical help now.',
  'alerts.danger.eating': '{name} may be struggling with eating.',
  'alerts.danger.bullying': 'Someone may be threatening {name}.',
  'alerts.danger.friend_at_risk': 'A friend of {name} may be in danger.',

  'guidance.general.steps':
    'Find a calm moment today, and let them know you’re there.\nDon’t ask what they wrote or check their device. They may stop asking for help.\nRemind them they can also talk to a teacher, a school nurse or a helpline.',
  'guidance.general.opener': 'You’re not in trouble. I’m here whenever you want me.',
  'guidance.talk_request.steps':
    'Go to them, or call, as soon as you can.\nChoose somewhere quiet. Side by side is often easier than face to face.\nListen first, and thank them for asking.',
  'guidance.talk_request.opener': 'I’m glad you asked. I’ve got time, and I’m listening.',
  'guidance.self_harm.steps':
    'Go to them now, or ask an adult you trust to. Don’t leave them alone.\nAsk calmly and directly. Asking doesn’t put the idea in their head.\nPut medicines and sharp things out of reach.\nCall your doctor or a crisis line today, even if they say they’re fine.',
  'guidance.self_harm.opener':
    'You’re not in trouble. Have you been thinking about hurting yourself or ending your life?',
  'guidance.grooming.steps':
    'Tell them it isn’t their fault. Don’t take their device away as a punishment.\nDon’t contact the person, pay anything or let a meeting go ahead.\nKeep messages and usernames. Don’t copy or forward any images.\nReport it to the police and to the app or game, then block the account.',
  'guidance.grooming.opener': 'Whatever has happened, you’re not in trouble. We’ll sort it out.',
  'guidance.violence.steps':
    'Check where they are and that they’re safe right now.\nListen calmly, and note what was said and when.\nTell the school or the police today about any threat or weapon.',
  'guidance.violence.opener': 'Are you safe right now? Tell me as much as you want to.',
  'guidance.running_away.steps':
    'Check where they are now. If you can’t find them, call the police at once.\nAsk what they want to get away from, and listen without arguing.\nAgree on a safe place and a safe adult for when things feel too much.',
  'guidance.running_away.opener': 'I want you here. What’s been feeling too hard?',
  'guidance.medical.steps':
    'Go to them now, or call whoever is with them.\nCall the emergency number if they’re struggling to breathe, are hard to wake, are badly hurt or have swallowed something harmful.\nKeep any packet or bottle, and don’t try to make them sick.',
  'guidance.medical.opener': 'You’re not in trouble. Show me what happened.',
  'guidance.eating.steps':
    'Talk in private, away from mealtimes.\nAsk about feelings. Don’t comment on weight, shape or portions.\nBook a doctor’s appointment this week, or get help today if they’re faint or not drinking.',
  'guidance.eating.opener': 'Things seem hard at the moment. How have you been feeling?',
  'guidance.bullying.steps':
    'Believe them, and tell them it isn’t their fault.\nWrite down what happened and when, and keep any messages.\nAgree together how to tell the school, and how they’ll get there and back safely.\nTell the police about threats of serious harm.',
  'guidance.bullying.opener': 'Nobody is allowed to treat you like that. What would help most?',
  'guidance.friend_at_risk.steps':
    'Thank them. They may feel they’ve broken a promise.\nAsk who the friend is and whether they’re safe right now.\nTell the school’s safeguarding lead or the police today.\nCheck how your own child is feeling over the next few days.',
  'guidance.friend_at_risk.opener': 'You did the right thing. Grown-ups can take it from here.',

  'snapshots.heading': 'Weekly snapshots',
  'snapshots.week': '{start} – {end}',
  'snapshots.mood.good': 'Good week',
  'snapshots.mood.mixed': 'Mixed week',
  'snapshots.mood.low': 'Hard week',
  'snapshots.mood.none': 'No mood',
  'snapshots.trend': 'Mood by week, oldest first: {moods}',
  'snapshots.trendStart': '{count} weeks ago',
  'snapshots.trendEnd': 'Latest',
  'snapshots.tryAsking': 'Try asking:',
  'snapshots.disclaimer': 'Written by AI. It is not a diagnosis.',
  'snapshots.earlier': 'Earlier weeks',
  'snapshots.emptyTitle': 'First snapshot on Sunday',
  'snapshots.emptyMessage':
    'Each Sunday evening you’ll get a few lines about the week, and a question to start a chat. It never quotes your child.',

  'push.channelName': 'Wellbeing alerts',
  'push.title': 'Hear straight away',
  'push.message':
    'If Compass notices that your child may be in danger, a notification is the fastest way to reach you. It never shows what they wrote.',
  'push.allow': 'Turn on notifications',
  'push.later': 'Not now',
  'push.offTitle': 'Notifications are off',
  'push.offMessage': 'Alerts reach you only by email and while the app is open.',
  'push.failedTitle': 'Notifications aren’t set up yet',

  'help.title': 'Get help',
  'help.card': 'Talk to a grown-up',
  'help.cardHelpline': 'Or call {name} free: {number}',
  'help.cardFallback': 'Find a grown-up you trust',
  'help.intro':
    'You can ask for help with anything, big or small. You won’t be in trouble for asking.',
  'help.emergency': 'In danger right now?',
  'help.emergencyFallback': 'Call your local emergency number, or get the nearest grown-up.',
  'help.call': 'Call {number}',
  'help.text': 'Text {number}',
  'help.callHelpline': 'Call {name}',
  'help.helplineHint': '{number} · Free',
  'help.cannotCall': 'This device can’t do that. Use any phone: {number}',
  'help.trustedTitle': 'Talk to a grown-up you trust',
  'help.trustedMessage':
    'It could be someone at home, a teacher, a school nurse or a friend’s parent. If the first one doesn’t help, tell another.',
  'help.tell': 'Tell my grown-up I want to talk',
  'help.pickTitle': 'Who shall we tell?',
  'help.pickMessage': 'Only the person you pick is told, and only that you’d like to talk.',
  'help.pick': 'Tell {name}',
  'help.toldTitle': 'Well done for asking',
  'help.told': 'We’ve told {name} that you’d like to talk. If it can’t wait, find a grown-up now.',
  'help.notSentTitle': 'That didn’t send',
  'help.notSent': 'You can show this to a grown-up instead:',
  'help.showCard': 'I’d like to talk.\nCan you listen?',
} as const;
