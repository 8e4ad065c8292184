import type { BrowserContext } from '@playwright/test';
import { PORTS } from '../../dev/settings';

/** The state of one WebChannel session, which carries the Firestore SDK's Listen stream. */
interface ListenChannel {
  url: URL;
  sentMessageCount: number;
  targetIds: Set<number>;
}

interface ListenRequest {
  addTarget?: { targetId: number };
  removeTarget?: number;
}

function recordMessages(channel: ListenChannel, body: URLSearchParams): void {
  const messageCount = Number(body.get('count'));
  channel.sentMessageCount = Math.max(channel.sentMessageCount, Number(body.get('ofs')) + messageCount);
  for (let index = 0; index < messageCount; index++) {
    const { addTarget, removeTarget }: ListenRequest = JSON.parse(body.get(`req${index}___data__`) ?? '{}');
    if (addTarget) channel.targetIds.add(addTarget.targetId);
    if (removeTarget) channel.targetIds.delete(removeTarget);
  }
}

async function removeTargets(
  sessionId: string,
  { url, sentMessageCount, targetIds }: ListenChannel,
): Promise<void> {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: String(targetIds.size), ofs: String(sentMessageCount) });
  [...targetIds].forEach((removeTarget, index) => {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  });
  url.searchParams.set('SID', sessionId);
  url.searchParams.set('RID', String(Number(url.searchParams.get('RID')) + 1));
  // The status is an error for a session that the SDK has already closed.
  await (await fetch(url, { method: 'POST', body })).arrayBuffer();
}

/**
 * Returns a function that removes the Firestore listeners of the pages that `context` has closed or left.
 * The emulator keeps them, and runs their queries again on every write to their collection.
 */
export function trackFirestoreListeners(context: BrowserContext): () => Promise<void> {
  const channelsBySessionId = new Map<string, ListenChannel>();
  let newestChannel: ListenChannel | undefined;

  context.on('request', (request) => {
    const url = new URL(request.url());
    const isListenRequest = Number(url.port) === PORTS.firestore && url.pathname.endsWith('/Listen/channel');
    if (!isListenRequest || url.searchParams.get('TYPE') === 'terminate') return;

    // The request that opens a session has no session id yet.
    const sessionId = url.searchParams.get('SID');
    if (!sessionId) newestChannel = { url, sentMessageCount: 0, targetIds: new Set() };
    const channel = channelsBySessionId.get(sessionId ?? '') ?? newestChannel;
    if (!channel) return;
    if (sessionId) channelsBySessionId.set(sessionId, channel);
    if (request.method() === 'POST') {
      channel.url = url;
      recordMessages(channel, new URLSearchParams(request.postData() ?? ''));
    }
  });

  return async () => {
    const channels = [...channelsBySessionId];
    channelsBySessionId.clear();
    await Promise.all(channels.map(([sessionId, channel]) => removeTargets(sessionId, channel)));
  };
}
