/** A refusal to read or write a file. Its `message` is written for the user and names the cause. */
export class TransferError extends Error {
  constructor(message) {
    super(message);
    this.name = 'TransferError';
  }
}
