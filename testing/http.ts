export async function callJson(url: string, body?: object, token?: string) {
  const response = await fetch(url, {
    method: body ? "POST" : "GET",
    headers: {
      ...(body && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });

  const reply = await response.json();
  if (!response.ok) throw new Error(`${url}: ${reply.message}`);
  return reply;
}
