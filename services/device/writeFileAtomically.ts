import { File, Paths } from 'expo-file-system';

/** An interrupted write leaves `destination` as it was, never truncated. */
export async function writeFileAtomically(
  destination: File,
  content: string | Uint8Array,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${destination.name}.partial`);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(content);
  await temporaryFile.move(destination, { overwrite: true });
}
