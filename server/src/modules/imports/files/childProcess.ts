import {fork} from 'node:child_process';

const HEAP_MEGABYTES = 768;
const TIMEOUT_MS = 60_000;

/**
 * Sends `input` to a new process that runs `scriptUrl`, and returns the messages that it sent before it exited.
 * A parser that runs there can neither block nor crash the server, and its memory is released with the process.
 */
export function runChildProcess<Message>(scriptUrl: URL, input: object): Promise<Message[]> {
  const child = fork(scriptUrl, {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    env: {},
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: TIMEOUT_MS,
  });
  const messages: Message[] = [];
  return new Promise((resolve, reject) => {
    child.on('message', message => messages.push(message as Message));
    child.on('error', reject);
    child.once('close', (exitCode, signal) =>
      exitCode === 0
        ? resolve(messages)
        : reject(new Error(`The parser ended with exitCode=${exitCode} signal=${signal}`)),
    );
    child.send(input);
  });
}
