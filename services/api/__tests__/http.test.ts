import MockAdapter from 'axios-mock-adapter';

import { http } from '@/services/api/http';

const mock = new MockAdapter(http);

afterEach(() => mock.reset());

test('a 422 carries its code and field codes', async () => {
  mock.onGet().reply(422, { code: 'validation_failed', fields: { email: 'invalid_email' } });
  await expect(http.get('/')).rejects.toMatchObject({
    status: 422,
    code: 'validation_failed',
    fields: { email: 'invalid_email' },
    isTransient: false,
  });
});

test('a timeout is a transient network_error', async () => {
  mock.onGet().timeout();
  await expect(http.get('/')).rejects.toMatchObject({
    status: null,
    code: 'network_error',
    isTransient: true,
  });
});

test('the error page of a proxy is a transient unknown_error', async () => {
  mock.onGet().reply(502, '<html>Bad gateway</html>');
  await expect(http.get('/')).rejects.toMatchObject({
    status: 502,
    code: 'unknown_error',
    isTransient: true,
  });
});

test('the error body of a download is decoded', async () => {
  const { buffer } = Uint8Array.from(Buffer.from('{"code":"invalid_password"}'));
  mock.onGet().reply(403, buffer, { 'content-type': 'application/json' });
  await expect(http.get('/', { responseType: 'arraybuffer' })).rejects.toMatchObject({
    code: 'invalid_password',
  });
});
