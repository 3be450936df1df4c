/** Fails a test that calls console.error or console.warn. A test that expects a call replaces the spy. */
import { format } from 'node:util';

let messages;

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
