import { getFunctionUrl, getServiceUrl } from '../../dev/settings';
import type { Account } from './admin';

export type CallFunction = (functionName: string, data: object) => Promise<Response>;

function postJson(url: string, body: object, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Signs in without the client SDK, so that a benchmark can hold hundreds of callers. */
export async function signInOverHttp({ email, password }: Account): Promise<CallFunction> {
  const url = `${getServiceUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
  const { idToken } = await (await postJson(url, { email, password, returnSecureToken: true })).json();
  return (functionName, data) =>
    postJson(getFunctionUrl(functionName), { data }, { authorization: `Bearer ${idToken}` });
}
