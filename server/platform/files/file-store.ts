/** Where photos are kept. A key is a relative path of letters, digits, `-`, `_` and dots. */
export interface FileStore {
  /** Durable once it resolves. A crash before that may leave part of the file under its key. */
  put(key: string, bytes: Buffer, contentType: string): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Removing a file that is not there succeeds. */
  delete(key: string): Promise<void>;
  /** The keys in a folder and below it; by default, all. */
  keys(folder?: string): AsyncIterable<string>;
}

export function checkedKey(key: string): string {
  if (!/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/.test(key)) throw new Error('Not a file key');
  return key;
}
