import assert from 'node:assert/strict';

const PAYLOAD = { id: 'n1', title: 'New job', body: 'Pump at North General', ticketId: 't1', visitId: null };

/** Defines the tests of a PushService. `setUp` resolves to `{ device, server, waitForDelivery? }`. */
export const definePushServiceContract = (test, setUp) => {
  const setUpRegisteredDevice = async () => {
    const { device, server, waitForDelivery } = await setUp();
    const received = [];
    return {
      unregister: await device.register('ana'),
      unsubscribe: device.onReceive((payload) => received.push(payload)),
      sendAndCollect: async (userId) => {
        await server.send(userId, PAYLOAD);
        await waitForDelivery?.();
        return received;
      },
    };
  };

  test('a registered device receives its user’s push', async () => {
    const { sendAndCollect } = await setUpRegisteredDevice();
    assert.deepEqual(await sendAndCollect('ana'), [PAYLOAD]);
  });

  test('a device does not receive another user’s push', async () => {
    const { sendAndCollect } = await setUpRegisteredDevice();
    assert.deepEqual(await sendAndCollect('ben'), []);
  });

  test('an unregistered device receives nothing', async () => {
    const { sendAndCollect, unregister } = await setUpRegisteredDevice();
    await unregister();
    assert.deepEqual(await sendAndCollect('ana'), []);
  });

  test('an unsubscribed callback is not called', async () => {
    const { sendAndCollect, unsubscribe } = await setUpRegisteredDevice();
    unsubscribe();
    assert.deepEqual(await sendAndCollect('ana'), []);
  });
};
