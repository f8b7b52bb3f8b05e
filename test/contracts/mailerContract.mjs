import assert from 'node:assert/strict';

/** Defines the tests of a Mailer. `setUp` resolves to `{ mailer, readMessages(address), unreachableMailer }`. */
export const defineMailerContract = (test, setUp) => {
  test('a message reaches its recipient with its subject and text', async () => {
    const { mailer, readMessages } = await setUp();
    const message = { to: 'ana@example.org', subject: 'Hôpital Saint-Éloi', text: '<b>Not bold</b> 🙂' };
    await mailer.send(message);
    assert.deepEqual(await readMessages(message.to), [message]);
  });

  test('send rejects when the message cannot be delivered', async () => {
    const { unreachableMailer } = await setUp();
    await assert.rejects(unreachableMailer.send({ to: 'ben@example.org', subject: 'Subject', text: 'Text' }));
  });
};
