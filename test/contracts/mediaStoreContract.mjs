import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/**
 * Defines the tests of a MediaStore. `setUp` resolves to `{ mediaStore, createFile(text), readText(uri) }`, where
 * `createFile` resolves to a local URI and `readText` to the content, or to null if there is none.
 */
export const defineMediaStoreContract = (test, setUp) => {
  const setUpKey = async () => {
    const { mediaStore, createFile, readText } = await setUp();
    const key = `org/hospital/${randomUUID()}`;
    return {
      mediaStore,
      key,
      putText: async (text) => mediaStore.put({ key, uri: await createFile(text), mimeType: 'image/jpeg' }),
      readStoredText: async () => readText(await mediaStore.url(key)),
    };
  };

  test('put resolves to the storage key', async () => {
    const { key, putText } = await setUpKey();
    assert.equal(await putText('content'), key);
  });

  test('url leads to the stored content', async () => {
    const { putText, readStoredText } = await setUpKey();
    await putText('content');
    assert.equal(await readStoredText(), 'content');
  });

  test('a repeated put replaces the content', async () => {
    const { putText, readStoredText } = await setUpKey();
    await putText('first');
    await putText('second');
    assert.equal(await readStoredText(), 'second');
  });

  test('remove deletes the content', async () => {
    const { mediaStore, key, putText, readStoredText } = await setUpKey();
    await putText('content');
    await mediaStore.remove(key);
    assert.equal(await readStoredText(), null);
  });

  test('removing a missing key is not an error', async () => {
    const { mediaStore, key } = await setUpKey();
    await assert.doesNotReject(mediaStore.remove(key));
  });
};
