/** A Mailer that delivers to the stand-in server's inbox. */
export const createInboxMailer = (getServerUrl) => ({
  send: async (message) => {
    const response = await fetch(`${getServerUrl()}/inbox`, { method: 'POST', body: JSON.stringify(message) });
    if (!response.ok) throw new Error(`Inbox refused the message: status=${response.status}`);
  },
});

/** Resolves to the messages sent to `email`, oldest first. */
export const fetchMessages = async (serverUrl, email) => {
  const response = await fetch(`${serverUrl}/inbox?to=${encodeURIComponent(email)}`);
  return response.json();
};

export const fetchLatestCode = async (serverUrl, email) => {
  const messages = await fetchMessages(serverUrl, email);
  return messages.map(({ text }) => /code is (\d+)/.exec(text)?.[1]).findLast(Boolean);
};
