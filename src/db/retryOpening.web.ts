/** expo-sqlite makes a pool of six files here at the first launch, and never adds to it. */
const POOL = { folder: 'expo-sqlite', size: 6 };

/** A first launch that was cut short can leave no file for the journal. The library adopts empty ones. */
async function completePool(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL.folder);
  for (let spare = 1; spare < POOL.size; spare += 1)
    await folder.getFileHandle(`spare-${spare}`, { create: true });
}

/** Once expo-sqlite's worker has failed to start, it refuses every call, and only a new page gets a new one. */
export async function retryOpening(): Promise<void> {
  await completePool().catch(() => undefined);
  location.reload();
}
