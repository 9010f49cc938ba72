import { format } from 'node:util';

// Any console output fails the test: a warning can precede a crash on a phone, and a log can leak
// patient text. Calls are collected because React catches errors thrown from console methods.
const CONSOLE_METHODS = ['error', 'warn', 'log', 'info', 'debug'];
let messages = [];

for (const method of CONSOLE_METHODS) {
  console[method] = (...parameters) => messages.push(`console.${method}: ${format(...parameters)}`);
}

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) throw new Error(unexpectedMessages.join('\n\n'));
});
