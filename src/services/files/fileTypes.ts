export interface PickedFile {
  /** In bytes. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

/** Only iOS tells whether the user sent a file or backed out. */
export type ShareOutcome = 'sent' | 'cancelled' | 'unknown';

export type SaveToFolder = (name: string, json: string) => Promise<boolean>;
