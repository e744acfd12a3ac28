export interface PickedFile {
  /** In bytes. */
  size: number;
  text(): Promise<string>;
}
