// babel-preset-expo replaces `process.env.EXPO_PUBLIC_*` with the value at bundle time.
declare const process: {env: {EXPO_PUBLIC_SERVER_URL?: string}};

/** Returns an empty string if the build names no server; the sign-in screen then asks for one. */
export function getDefaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? '';
}
