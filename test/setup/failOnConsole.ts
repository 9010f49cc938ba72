import { format } from 'node:util';

// Any console output fails the test: a warning can precede a crash on a phone, and a log can leak
// patient text. Calls are collected because React catches errors thrown from console methods.
const CONSOLE_METHODS = ['error', 'warn', 'log', 'info', 'debug'];
let messages = [];

for (const method of CONSOLE_METHODS) {
  console[method] = (...parameters) => messages.push(`console.${method}: ${format(...parameters)}`);
}

/** Removes and returns the output so far, for a test that asserts on output that it expects. */
export function takeConsoleMessages(): string[] {
  const takenMessages = messages;
  messages = [];
  return takenMessages;
}

afterEach(() => {
  const unexpectedMessages = takeConsoleMessages();
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
