// React Native defines both functions, and its types omit them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(callbackId: number): void;
