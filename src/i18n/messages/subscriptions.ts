export const subscriptionsMessages = {
  'subscription.title': 'Subscription',
  'subscription.trial': {
    one: 'Last day of your free trial',
    other: 'Free trial: {count} days left',
  },
  'subscription.trialDetail': 'After that, Pennyglow is read-only until you subscribe.',
  'subscription.renewing': 'You’re subscribed',
  'subscription.renewingDetail': 'Renews on {date}.',
  'subscription.cancelled': 'Subscription cancelled',
  'subscription.cancelledDetail': 'Everything works until {date}.',
  'subscription.lapsed': 'Pennyglow is read-only',
  'subscription.lapsedDetail': 'Everything is safe. Subscribe to carry on where you left off.',
  'subscription.deletionDetail':
    'Subscribe by {date}, or your family’s information will be deleted.',

  'subscription.benefits': 'What’s included',
  'subscription.benefit.family': 'The whole family',
  'subscription.benefit.familyDetail': 'One subscription for every child, co-parent and device.',
  'subscription.benefit.features': 'Every feature',
  'subscription.benefit.featuresDetail':
    'Chores, Payday, a first business, the Memory Jar and Compass.',
  'subscription.benefit.privacy': 'No ads or tracking',
  'subscription.benefit.privacyDetail':
    'You pay for Pennyglow, so your children’s data never does.',

  'subscription.store.app_store': 'the App Store',
  'subscription.store.google_play': 'Google Play',
  'subscription.plans': 'Plans',
  'subscription.plan.year': 'Yearly',
  'subscription.plan.month': 'Monthly',
  'subscription.period.year': 'a year',
  'subscription.period.month': 'a month',
  'subscription.subscribe': 'Subscribe',
  'subscription.terms':
    'You pay today through {store}. It renews automatically until you cancel, which you can do at any time.',
  'subscription.pending':
    'Your payment is waiting for the store. We’ll check each time you open Pennyglow.',
  'subscription.failureAdvice': 'If you were charged, tap “Restore purchase”. You won’t pay twice.',
  'subscription.restore': 'Restore purchase',
  'subscription.nothingToRestore':
    'This device’s store account has no Pennyglow subscription. Try the device that it was bought on.',

  'subscription.manage': 'Manage in {store}',
  'subscription.renew': 'Renew in {store}',
  'subscription.otherStore':
    'This subscription was bought through {store}. Change or cancel it there.',
  'subscription.cancel': 'Cancel subscription',
  'subscription.cancelTitle': 'Cancel your subscription?',
  'subscription.cancelMessage':
    'Everything works until {date}. Then Pennyglow is read-only, and we keep your family’s information for 90 days. You’ll finish in {store}, with the account that subscribed.',
  'subscription.cancelConfirm': 'Cancel in {store}',
  'subscription.keep': 'Keep my subscription',

  'errors.invalid_purchase': 'The store couldn’t confirm that purchase.',
  'errors.inactive_purchase': 'That subscription has ended or hasn’t been paid yet.',
  'errors.purchase_in_use': 'That subscription belongs to another Pennyglow family.',
  'errors.store_unavailable': 'We couldn’t finish that with the store. Please try again.',
  'errors.store_not_configured':
    'Subscriptions aren’t on sale on this device yet. Please check back later.',
} as const;
