// The Date header has whole seconds, so a smaller difference is noise.
const MIN_OFFSET_MS = 2_000;

let serverOffsetMs = 0;

export function setServerTime(serverTimeMs) {
  const offsetMs = serverTimeMs - Date.now();
  serverOffsetMs = Math.abs(offsetMs) > MIN_OFFSET_MS ? offsetMs : 0;
}

/** Milliseconds since the epoch by the server's clock, so that a wrong device clock changes nothing. */
export function getNow() {
  return Date.now() + serverOffsetMs;
}
