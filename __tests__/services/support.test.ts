import { createTestDevice } from '../support/testDevice';

const REQUEST = { email: 'user@example.com', message: 'A credit is missing.' };

it('posts the request', async () => {
  const { launchApp, server } = createTestDevice();

  expect(await (await launchApp()).support.sendRequest(REQUEST)).toBe('sent');
  expect(server.requests).toContainEqual({ path: '/support-requests', body: REQUEST });
});

it.each([
  ['invalid_request', 'invalid'],
  ['rate_limited', 'rate_limited'],
  ['internal_error', 'failed'],
])('reports the error %s as %s', async (errorCode, expectedOutcome) => {
  const { launchApp, server } = createTestDevice();
  server.errorCodesByPath.set('/support-requests', errorCode);

  expect(await (await launchApp()).support.sendRequest(REQUEST)).toBe(expectedOutcome);
});
