import { randomUUID } from 'node:crypto';

import { createApi, receiveEmailedCode } from './server';

export const PASSWORD = 'correct horse battery';
export const PIN = '4821';
export const MAYA = { name: 'Maya', avatar: 'fox', age: 9 };
export const THEO = { name: 'Theo', avatar: 'frog', age: 12 };

/** The date in London `dayOffset` days from now, as "2027-01-11". */
export function getDate(dayOffset = 0) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  return new Date(Date.parse(today) + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

/** The weekday of `getDate(dayOffset)`, with 0 for Monday. */
export function getWeekday(dayOffset = 0) {
  return (new Date(getDate(dayOffset)).getUTCDay() + 6) % 7;
}

export function createEmailAddress() {
  return `ada.${randomUUID().slice(0, 8)}@example.com`;
}

/**
 * Creates a consenting family through the API. Payday is in two days unless `settings` says
 * otherwise. The family and each child get an `api` that calls the server as that person.
 */
export async function createFamily({ children = [MAYA], settings = {} } = {}) {
  const email = createEmailAddress();
  const anonymousApi = createApi();
  const code = await receiveEmailedCode(email, () =>
    anonymousApi.post('/auth/sign-up-code', { email }),
  );
  const account = {
    email,
    code,
    password: PASSWORD,
    displayName: 'Ada',
    deviceName: 'Ada’s phone',
  };
  const api = createApi((await anonymousApi.post('/auth/sign-up', account)).accessToken);
  const newChildren = children.map(({ age, ...child }) => ({
    ...child,
    id: randomUUID(),
    pin: PIN,
    birthYear: new Date().getFullYear() - age,
  }));
  const family = await api.post('/family', {
    settings: {
      name: 'The Okafors',
      timeZone: 'Europe/London',
      country: 'GB',
      currency: 'GBP',
      paydayWeekday: getWeekday(2),
      autoSavePercent: 10,
      rateTokenCount: 10,
      rateAmount: 100,
      ...settings,
    },
    children: newChildren,
  });
  await api.post('/consent', {
    code: await receiveEmailedCode(email, () => api.post('/consent/code')),
  });

  const pairedChildren = [];
  for (const child of newChildren) {
    const pairing = await api.post('/pair/code', { childId: child.id });
    const claim = await anonymousApi.post('/pair/claim', {
      code: pairing.code,
      pin: PIN,
      deviceName: 'Tablet',
    });
    pairedChildren.push({ ...child, api: createApi(claim.accessToken) });
  }
  return { ...family, email, api, children: pairedChildren };
}
