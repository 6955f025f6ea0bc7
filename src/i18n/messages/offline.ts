export const offlineMessages = {
  'errors.date_too_old': 'This was more than two weeks ago, which is too late to send.',
  'errors.date_in_future': 'This device has the wrong date. Ask a grown-up to check its clock.',
} as const;
