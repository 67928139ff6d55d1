import { millisecondsInDay } from 'date-fns/constants';
import { Directory, File, Paths } from 'expo-file-system';

// Android reports a share as finished while the receiving app may still have to read the file.
const RETENTION_MS = millisecondsInDay;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Creates a directory named after the current time, so that exports may share a `fileName`. */
export function allocateExportFile(fileName: string): File {
  const directory = new Directory(getExportDirectory(), String(Date.now()));
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

export async function removeExpiredFiles(): Promise<void> {
  const exportDirectory = getExportDirectory();
  if (!exportDirectory.exists) return;
  for (const directory of exportDirectory.list()) {
    if (Date.now() - Number(directory.name) >= RETENTION_MS) directory.delete();
  }
}
