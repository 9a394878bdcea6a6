import { randomUUID } from 'node:crypto';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Requests a code and reads it from the message that the SMTP server received. */
export async function requestCode(app, email) {
  await app.http.post('/auth/request-code').send({ email }).expect(204);
  return app.smtp.messages.at(-1).text.match(/\d{6}/)[0];
}

export function verifyCode(app, email, code) {
  return app.http.post('/auth/verify').send({ email, code });
}

export async function signIn(app, email = generateEmail()) {
  return (await verifyCode(app, email, await requestCode(app, email)).expect(200)).body;
}
