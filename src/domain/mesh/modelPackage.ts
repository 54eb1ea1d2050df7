import { decodeLatin1 } from '../formats/bytes';
import {
  assertByteCount,
  assertTriangleCount,
  createDamagedFileError,
  READ_LIMITS,
} from '../formats/limits';
import type { ProgressListener } from '../formats/progress';
import { getAttribute, parseXmlElements, XmlScanner } from '../formats/xml';
import type { ZipArchive } from '../formats/zipArchive';
import type { ZipEntry } from '../formats/zipDirectory';
import { ModelPart } from './modelPart';

/** Returns the target of the package relationship whose type URI ends with `typeName`. */
export async function findRelationshipTarget(
  archive: ZipArchive,
  typeName: '3dmodel' | 'thumbnail',
): Promise<string | undefined> {
  const entry = archive.findEntry('_rels/.rels');
  if (!entry) {
    return undefined;
  }
  // Decoded like the zip directory, so that non-ASCII paths compare equal.
  const relationships = parseXmlElements(decodeLatin1(await archive.readBytes(entry)));
  const relationship = relationships.find(({ source }) =>
    getAttribute(source, 'Type')?.endsWith(`/${typeName}`),
  );
  return relationship ? getAttribute(relationship.source, 'Target') : undefined;
}

/** Parses the model parts of a 3MF package on demand, each at most once. */
export class ModelPackage {
  private readonly parts = new Map<ZipEntry, ModelPart>();
  private readonly totalBytes: number;
  private parsedBytes = 0;
  private parsedTriangleCount = 0;
  private parsedVertexCount = 0;

  constructor(
    private readonly archive: ZipArchive,
    private readonly onProgress: ProgressListener,
  ) {
    const modelEntries = archive.entries.filter(entry => entry.path.endsWith('.model'));
    this.totalBytes = modelEntries.reduce((total, entry) => total + entry.size, 0);
    assertByteCount(this.totalBytes, READ_LIMITS.streamedBytes);
  }

  async loadPart(path: string): Promise<ModelPart> {
    const entry = this.archive.findEntry(path);
    if (!entry) {
      throw createDamagedFileError();
    }
    const part = this.parts.get(entry) ?? (await this.parsePart(entry, path));
    this.parts.set(entry, part);
    return part;
  }

  private async parsePart(entry: ZipEntry, path: string): Promise<ModelPart> {
    // A part may have any extension, so `totalBytes` is only a lower bound.
    const expectedBytes = Math.max(this.totalBytes, this.parsedBytes + entry.size, 1);
    assertByteCount(expectedBytes, READ_LIMITS.streamedBytes);

    const part = new ModelPart(path);
    const scanner = new XmlScanner((name, source) => part.handleTag(name, source));
    await this.archive.streamEntry(entry, chunk => {
      scanner.writeText(decodeLatin1(chunk));
      assertTriangleCount(this.parsedTriangleCount + part.triangleCount);
      assertTriangleCount((this.parsedVertexCount + part.vertexCount) / 3);
      this.parsedBytes += chunk.length;
      return this.onProgress(this.parsedBytes / expectedBytes);
    });
    scanner.endInput();
    this.parsedTriangleCount += part.triangleCount;
    this.parsedVertexCount += part.vertexCount;
    return part;
  }
}
