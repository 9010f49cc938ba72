export interface FakeShare {
  /** The message of each share sheet that opened, oldest first. */
  messages: string[];
  shareText(message: string): Promise<void>;
  /** Rejects every share until `clearFailures`. */
  injectFailure(): void;
  clearFailures(): void;
}

export function createFakeShare(): FakeShare {
  const messages: string[] = [];
  let isFailing = false;
  return {
    messages,
    async shareText(message) {
      if (isFailing) throw new Error('Injected share failure');
      messages.push(message);
    },
    injectFailure() {
      isFailing = true;
    },
    clearFailures() {
      isFailing = false;
    },
  };
}
