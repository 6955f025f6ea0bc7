export const privacyMessages = {
  'privacy.title': 'Privacy and data',
  'privacy.childVersion': 'The version for children',
  'privacy.children': 'Your children’s data',
  'privacy.leave': 'Leave Pennyglow',

  'privacy.consent.given': 'Consent given',
  'privacy.consent.missing': 'No consent',
  'privacy.consent.missingDetail': 'Your children can’t sign in until a parent gives it.',
  'privacy.consent.give': 'Give consent',
  'privacy.consent.withdraw': 'Withdraw consent',
  'privacy.consent.withdrawTitle': 'Withdraw your consent?',
  'privacy.consent.withdrawMessage':
    'Your children are signed out straight away, and we collect nothing more from them. What is already stored stays until you delete it. You can consent again later.',
  'privacy.consent.withdrawConfirm': 'Withdraw and sign them out',

  'privacy.export.action': 'Export',
  'privacy.export.title': 'Export {name}’s data',
  'privacy.export.message':
    'You get one ZIP file with everything stored about {name}, including photos, Memory Jar entries and Compass chats. We’ll tell {name} that you saved a copy.',
  'privacy.export.confirm': 'Export and share',
  'privacy.deletion.label': 'Delete {name}’s profile',
  'privacy.deletion.title': 'Delete {name}’s profile?',
  'privacy.deletion.message':
    '{name}’s balances, history, photos, business, Memory Jar and Compass chats are deleted for good. Export first if you want a copy.',
  'privacy.deletion.confirm': 'Delete for good',
  'privacy.family.explanation': 'Deletes every child’s data and every parent’s account.',
  'privacy.family.action': 'Delete family',
  'privacy.family.title': 'Delete your family?',
  'privacy.family.message':
    'Everything is deleted for good, and everyone is signed out. This doesn’t cancel a subscription, so cancel that in the App Store or Google Play.',
  'privacy.account.explanation':
    'Takes you out of this family. Only the owner can delete a child or the family.',
  'privacy.account.action': 'Delete my account',
  'privacy.account.title': 'Delete your account?',
  'privacy.account.message':
    'You are signed out everywhere and get no more alerts. The family carries on. If you pay for the subscription, cancel it in the App Store or Google Play.',

  'privacy.notice.title': '{name} saved a copy of your things',
  'privacy.notice.unknownParent': 'Your grown-up',
  'privacy.notice.message':
    'The copy was made on {date}. It has your chores, money, photos, Memory Jar and saved Compass chats. We always tell you when this happens.',
  'privacy.notice.confirm': 'OK',

  'privacy.parent.title': 'Privacy notice',
  'privacy.parent.heading': 'Your family’s data is yours',
  'privacy.parent.summary': 'We keep what Pennyglow needs to work, and use it for nothing else.',
  'privacy.parent.stored': 'What we keep',
  'privacy.parent.storedText':
    'About you: your first name, email address, scrambled password, family settings and the store’s reference for your subscription. We never see your card.\nAbout each child: first name, birth year, avatar, scrambled PIN, chores, tokens, pocket money, goals, streaks, business records, photos, Memory Jar entries and Compass chats with their safety and mood labels.\nAbout each device: its name and an address for notifications. Photos are stored without their location.',
  'privacy.parent.purpose': 'Why we keep it',
  'privacy.parent.purposeText':
    'To run the app for your family, to alert you if a child may be in danger, and to write each child’s weekly summary. We collect nothing from a child until you have given consent.',
  'privacy.parent.access': 'Who can see it',
  'privacy.parent.accessText':
    'You and your co-parents see chores, money, photos, alerts and summaries. Memory Jar text and Compass chats have no screen on your side, but they are in an export, and your child is told when you make one.\nYour data is on our server. Emails and notifications pass through delivery services, and never contain what a child wrote. Private Mode encrypts stored text with a key that only your devices hold.',
  'privacy.parent.compass': 'Compass',
  'privacy.parent.compassText':
    'Compass is software that runs on our own server. It checks each message for signs of danger, and alerts you if it finds any. It can miss things, and it is not a counsellor or an emergency service.\nSome alerts don’t quote your child, and those conversations are not kept. You can turn Compass off for each child.',
  'privacy.parent.never': 'What we never do',
  'privacy.parent.neverText':
    'We show no ads, use no tracking or analytics services, and never sell your data or share it for marketing. Nothing is public, and children can’t message other people.',
  'privacy.parent.retention': 'How long we keep it',
  'privacy.parent.retentionText':
    'Compass chats: 30 days. Alerts: 180 days. Weekly summaries: 12 months. Everything else stays until you delete it.\nIf your trial or subscription ends, we delete your family after 90 days, and email you four times first.',
  'privacy.parent.rights': 'Your choices',
  'privacy.parent.rightsText':
    'In Settings you can correct your details, export or delete a child’s data, withdraw consent or delete the whole family.\nFor a question or a complaint, reply to any email from us. You can also complain to your privacy regulator, such as the ICO in the UK, the FTC in the US or the OAIC in Australia.',

  'privacy.child.title': 'Your privacy',
  'privacy.child.heading': 'Your things are yours',
  'privacy.child.summary': 'Here is what Pennyglow keeps, and who can see it.',
  'privacy.child.stored': 'What we keep',
  'privacy.child.storedText':
    'Your first name, the year you were born and your avatar.\nYour chores, money, business and photos. What you write in your Memory Jar and to Compass.',
  'privacy.child.purpose': 'Why we keep it',
  'privacy.child.purposeText':
    'So your things are here when you come back, and to help keep you safe.',
  'privacy.child.access': 'What your grown-ups see',
  'privacy.child.accessText':
    'They see your chores, money, business and photos.\nTheir app doesn’t show what you write in your Memory Jar or your Compass chats. They can ask for a copy of everything. If they do, we tell you.',
  'privacy.child.compass': 'When you talk to Compass',
  'privacy.child.compassText':
    'Compass is a computer helper, not a person.\nIf it thinks you might be in danger, it tells your grown-ups, and may show them that message. It tells you what it sent.\nEach week they get a short note about how you seem. It never has your words in it.',
  'privacy.child.never': 'What we never do',
  'privacy.child.neverText':
    'We never show you ads, check where you are or sell your things. Strangers can’t see you or talk to you here.',
  'privacy.child.retention': 'How long we keep it',
  'privacy.child.retentionText':
    'Compass chats go away after 30 days. Your Memory Jar stays for as long as your family uses Pennyglow.',
  'privacy.child.rights': 'You can choose',
  'privacy.child.rightsText':
    'You don’t have to use Compass or the Memory Jar. You can delete any memory.\nAsk your grown-up if you want a copy of your things, or want them all deleted.',
} as const;
