import {
  appendMessage,
  getMessagesPath,
  getThreadPath,
  type CoachMessage,
  type CoachThread,
  type MarkThreadReadRequest,
  type SendMessageRequest,
  type ThreadKey,
} from '@domain/coaching';
import type { FakeServer } from '../fakes/FakeServer';
import { CHILD_ID, USER_ID } from './builders';
import { buildMessage, FAMILY_SUMMARY } from './coachingBuilders';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';

export function storeMessage(
  server: FakeServer,
  request: SendMessageRequest,
  callerId: string,
): CoachMessage {
  const path = `${getMessagesPath(request)}/${request.id}`;
  const thread = server.get<CoachThread>(getThreadPath(request)) ?? undefined;
  const senderRole = callerId === request.userId ? 'parent' : 'staff';
  const message = buildMessage(request, (thread?.messageCount ?? 0) + 1, { ...request, senderRole });
  if (server.get(path)) return server.get<CoachMessage>(path)!;
  server.set(path, message);
  server.set(getThreadPath(request), appendMessage(thread, message, FAMILY_SUMMARY));
  return message;
}

/** Renders the app on a fake server that holds `documents` and answers the coaching functions. */
export function renderCoaching(
  documents: [string, object][] = [],
  options: RenderAppOptions = {},
): Promise<TestApp> {
  return renderApp({
    ...options,
    prepare({ server }) {
      documents.forEach(([path, data]) => server.set(path, data));
      const updateThread = (key: ThreadKey, fields: Partial<CoachThread>) =>
        server.set(getThreadPath(key), { ...server.get(getThreadPath(key)), ...fields });
      server.functions.sendCoachMessage = (request, callerId) => storeMessage(server, request, callerId);
      server.functions.closeCoachThread = (key) =>
        updateThread(key, { status: 'closed', updatedAt: Date.now() });
      server.functions.markCoachThreadRead = ({ readReplyCount }: MarkThreadReadRequest) =>
        updateThread({ userId: USER_ID, childId: CHILD_ID }, { readReplyCount });
    },
  });
}
