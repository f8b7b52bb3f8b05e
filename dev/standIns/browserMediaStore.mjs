/** A MediaStore on the stand-in server, so that two browser profiles see the same file. */
export const createBrowserMediaStore = (serverUrl) => {
  const getUrl = (key) => `${serverUrl}/media/${key}`;
  const sendRequest = async (key, options) => {
    const response = await fetch(getUrl(key), options);
    if (!response.ok)
      throw new Error(`Media request failed: method=${options.method} key=${key} status=${response.status}`);
    return response;
  };

  return {
    put: async ({ key, uri, mimeType }) => {
      const body = await (await fetch(uri)).blob();
      const response = await sendRequest(key, { method: 'PUT', headers: { 'Content-Type': mimeType }, body });
      return (await response.json()).key;
    },
    url: async (key) => getUrl(key),
    remove: async (key) => {
      await sendRequest(key, { method: 'DELETE' });
    },
  };
};
