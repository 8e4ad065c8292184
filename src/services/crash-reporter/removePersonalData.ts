import type { ErrorEvent, Exception } from '@sentry/react-native';

const REDACTED_MESSAGE = '[redacted]';

/** A message can quote any value, such as a child's name in a failed query, so only type and stack are kept. */
function redactException({ type, stacktrace, mechanism }: Exception): Exception {
  return {
    type,
    value: REDACTED_MESSAGE,
    stacktrace,
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}

/** Copies only the listed fields, so that a field added by a later SDK version is not sent unnoticed. */
export function removePersonalData(event: ErrorEvent): ErrorEvent {
  const { app, device, os } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: event.tags,
    exception: { values: event.exception?.values?.map(redactException) },
    contexts: {
      app: { app_version: app?.app_version, app_identifier: app?.app_identifier },
      device: { family: device?.family, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
  };
}
