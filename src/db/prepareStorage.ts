/** Android needs nothing here: the manifest keeps the whole app out of cloud backups. */
export async function prepareStorage(): Promise<void> {}
