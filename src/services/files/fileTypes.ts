export interface PickedFile {
  /** In bytes. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export type SaveToFolder = (name: string, json: string) => Promise<boolean>;
