import { environment } from './environment.mjs';

const postJson = async (url, body, headers) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Request failed: url=${url} status=${response.status}`);
  return response.json();
};

/** Exchanges a custom token for an ID token at the Auth emulator. */
export const exchangeCustomToken = async (token) => {
  const url = `${environment.getUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`;
  return (await postJson(url, { token, returnSecureToken: true })).idToken;
};

/** Resolves to `call(name, data)`, which calls a function in the emulator over HTTP as `user`, or signed out. */
export const createHttpCaller = async (user) => {
  const headers = user && { Authorization: `Bearer ${await exchangeCustomToken(JSON.stringify({ uid: user.id }))}` };
  const baseUrl = `${environment.getUrl('functions')}/${environment.projectId}/us-central1`;
  return async (name, data) => (await postJson(`${baseUrl}/mendward-${name}`, { data }, headers)).result;
};
