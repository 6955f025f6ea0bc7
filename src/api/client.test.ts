import { API_URL, createErrorResponse, installFakeServer } from '@/testing/fakeServer';

import { createApiClient, unwrapResponse } from './client';

test('a 401 is retried once with a new access token', async () => {
  const accessTokens = ['expired', 'fresh'];
  const tokenSource = {
    getAccessToken: async () => accessTokens[0],
    discardAccessToken: () => accessTokens.shift(),
  };
  const responses = [createErrorResponse('unauthenticated', 401), undefined];
  const requests = installFakeServer({ 'POST /consent': () => responses.shift() });

  await unwrapResponse(
    createApiClient(API_URL, { tokenSource }).POST('/consent', { body: { code: '123456' } }),
  );

  expect(requests.map(({ authorization }) => authorization)).toEqual([
    'Bearer expired',
    'Bearer fresh',
  ]);
});

test('the Changed-Topics header is reported', async () => {
  const onTopicsChanged = jest.fn();
  const headers = { 'Changed-Topics': 'bank,payday' };
  installFakeServer({ 'POST /consent/code': new Response(null, { status: 204, headers }) });

  await createApiClient(API_URL, { onTopicsChanged }).POST('/consent/code');

  expect(onTopicsChanged).toHaveBeenCalledWith(['bank', 'payday']);
});

test('an error page of a proxy is an internal error', async () => {
  installFakeServer({ 'GET /session': new Response('<h1>Bad gateway</h1>', { status: 502 }) });

  await expect(unwrapResponse(createApiClient(API_URL).GET('/session'))).rejects.toMatchObject({
    code: 'internal_error',
  });
});

test('a request without a response times out', async () => {
  globalThis.fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

  await expect(
    createApiClient(API_URL, { timeoutMilliseconds: 1 }).GET('/session'),
  ).rejects.toMatchObject({ code: 'timeout' });
});
