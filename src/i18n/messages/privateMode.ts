export const privateModeMessages = {
  'privateMode.title': 'Private Mode',
  'privateMode.status.off': 'Off',
  'privateMode.status.offDetail':
    'Turn it on to lock what your children write with a key that only your family has.',
  'privateMode.status.on': 'On',
  'privateMode.status.onDetail':
    'Only devices with your family key can read what your children have written.',
  'privateMode.status.sealing': 'Turning on…',
  'privateMode.status.sealingDetail': {
    one: '{count} earlier entry is left to lock. This carries on whenever your app is open.',
    other: '{count} earlier entries are left to lock. This carries on whenever your app is open.',
  },
  'privateMode.covered': 'What gets locked',
  'privateMode.coveredDetail': 'Memory Jar text, Compass chats and the quotes in alerts.',
  'privateMode.alerts': 'Safety keeps working',
  'privateMode.alertsDetail':
    'Compass still answers, and you still get alerts and weekly summaries.',
  'privateMode.notCovered': 'What isn’t locked',
  'privateMode.notCoveredDetail':
    'Photos, and labels such as mood and risk. A Compass message passes through our server to be answered and checked.',
  'privateMode.devices': 'Each device needs the key',
  'privateMode.devicesDetail': 'It scans the key from your phone, once.',
  'privateMode.recovery': 'You keep the recovery code',
  'privateMode.recoveryDetail': 'We never see it, so we can’t get it back for you.',

  'privateMode.enable': 'Turn on Private Mode',
  'privateMode.disable': 'Turn off Private Mode',
  'privateMode.disableTitle': 'Turn off Private Mode?',
  'privateMode.disableMessage':
    'New entries will no longer be locked. Earlier ones stay locked, so keep your recovery code.',
  'privateMode.disableConfirm': 'Turn off',

  'privateMode.code': 'Recovery code',
  'privateMode.codePlaceholder': 'XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX',
  'privateMode.codeHint': '32 letters and numbers. Spaces and dashes don’t matter.',
  'privateMode.saveCode':
    'This code is your family key. Write it down or keep it in a password manager. You’ll type it back next.',
  'privateMode.saveCopy': 'Save a copy',
  'privateMode.codeFile': 'Pennyglow recovery code\n\n{code}\n\nKeep this somewhere safe.\n',
  'privateMode.codeSaved': 'I’ve saved it',
  'privateMode.lossWarning':
    'If you lose this code and every device that has it, nobody can unlock the entries.',
  'privateMode.replaceWarning':
    'A new key can’t open earlier entries. They stay locked unless you find the old code.',
  'privateMode.confirmTitle': 'Check your code',
  'privateMode.confirmCode': 'Type the code from the copy you saved.',
  'privateMode.replaceKey': 'Lost the key? Start a new one',
  'privateMode.replaceConfirm': 'Start a new key',
  'privateMode.codeMistyped': 'Part of it is missing or mistyped.',
  'privateMode.codeDifferent': 'That’s a different code from the one we just showed you.',
  'privateMode.codeNotCurrent': 'That code is an old one, or belongs to another family.',

  'privateMode.share': 'Share the family key',
  'privateMode.shareReminder':
    'Your children’s devices need the key before they can use the Memory Jar.',
  'privateMode.shareSteps':
    'On the other device, tap “Add the family key”. Then scan this square or type the code.',
  'privateMode.qrCode': 'QR code of the family key',
  'privateMode.missingKey': 'This device doesn’t have the family key yet.',
  'privateMode.addKey': 'Add the family key',
  'privateMode.addOlderKey': 'Add an older key',
  'privateMode.keyTitle': 'Family key',
  'privateMode.keyHeading': 'Unlock this device',
  'privateMode.keySteps.child':
    'Ask your grown-up to show you the family key. It’s in their Settings, under Private Mode.',
  'privateMode.keySteps.parent':
    'Scan the key from a parent’s phone that has it, or type your recovery code.',
  'privateMode.scan': 'Scan the key',
  'privateMode.scanFailed': 'We couldn’t see the square. Move closer and take another photo.',
  'privateMode.cameraDenied':
    'The camera is turned off for Pennyglow. You can type the code below instead.',
  'privateMode.useCode': 'Use this code',
  'privateMode.keyAdded': 'This device has the key now',
  'privateMode.promptTitle': 'One more step',
  'privateMode.promptMessage':
    'Your family uses Private Mode. This device needs the family key to open what’s locked.',
  'privateMode.later': 'Not now',

  'errors.plaintext_refused': 'Private Mode was just turned on. Please try again.',
  'errors.private_mode_already_on':
    'Private Mode is already on with another key. Go back and add that key.',
  'errors.family_key_mismatch': 'The family key has changed. Add the new key to this device.',
  'errors.private_mode_off': 'Private Mode is off.',
} as const;
