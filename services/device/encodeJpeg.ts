import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface JpegOptions {
  maxWidth: number;
  maxHeight: number;
  /** From 0 to 1. */
  quality: number;
}

/** Re-encodes an image without its metadata, never enlarging it. Returns a temporary file's URI. */
export async function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Bitmaps are native memory, which the garbage collector frees too late during a long export.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const scale = Math.min(1, options.maxWidth / source.width, options.maxHeight / source.height);
    const resized = await context.resize({ width: Math.round(source.width * scale) }).renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
    return uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
