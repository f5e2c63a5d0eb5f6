import { PlatformError, type FileStorage, type ImageEditor } from '../../../src/platform';
import type { Size } from '../../../src/types';
import { assertStorageAvailable } from './fakeDevice';
import { fitSize } from './fitSize';
import type { ScenarioStore } from './scenario';

const DOCUMENTS_URI = 'file:///documents/';
const TEMPORARY_URI = 'file:///temporary/';
const SAMPLE_SIZE: Size = { width: 1152, height: 1536 };

/** In-memory files for Jest. An image is represented by its size, and any other file by null. */
export class FakeFileSystem implements FileStorage, ImageEditor {
  private readonly filesByUri = new Map<string, Size | null>();
  private temporaryFileCount = 0;

  constructor(private readonly scenario: ScenarioStore) {}

  createTemporaryFile(imageSize: Size | null = SAMPLE_SIZE): string {
    const uri = `${TEMPORARY_URI}${++this.temporaryFileCount}.jpg`;
    this.filesByUri.set(uri, imageSize);
    return uri;
  }

  listTemporaryUris(): string[] {
    return [...this.filesByUri.keys()].filter(uri => uri.startsWith(TEMPORARY_URI));
  }

  getUri(fileName: string): string {
    return DOCUMENTS_URI + fileName;
  }

  async hasFile(fileName: string) {
    return this.filesByUri.has(this.getUri(fileName));
  }

  async listFileNames() {
    return [...this.filesByUri.keys()]
      .filter(uri => uri.startsWith(DOCUMENTS_URI))
      .map(uri => uri.slice(DOCUMENTS_URI.length));
  }

  async writeFile(fileName: string) {
    assertStorageAvailable(this.scenario);
    this.filesByUri.set(this.getUri(fileName), SAMPLE_SIZE);
  }

  async moveFile(temporaryUri: string, fileName: string) {
    assertStorageAvailable(this.scenario);
    this.filesByUri.set(this.getUri(fileName), this.readImage(temporaryUri));
    this.filesByUri.delete(temporaryUri);
  }

  async deleteFile(fileName: string) {
    this.filesByUri.delete(this.getUri(fileName));
  }

  async deleteTemporaryFile(uri: string) {
    if (uri.startsWith(TEMPORARY_URI)) {
      this.filesByUri.delete(uri);
    }
  }

  async createUploadPart(fileName: string) {
    return { uri: this.getUri(fileName), name: fileName, type: 'image/jpeg' };
  }

  async resolveAssetUri() {
    return this.createTemporaryFile();
  }

  async resizeImage(uri: string, maxSide: number) {
    const size = fitSize(this.readImage(uri), maxSide);
    return { uri: this.createTemporaryFile(size), ...size };
  }

  async cropImage(uri: string, region: Size, maxSide: number) {
    this.readImage(uri);
    const size = fitSize(region, maxSide);
    return { uri: this.createTemporaryFile(size), ...size };
  }

  private readImage(uri: string): Size {
    const size = this.filesByUri.get(uri);
    if (!size) {
      throw new PlatformError('unreadable_image');
    }
    return size;
  }
}
