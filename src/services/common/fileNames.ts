import type { Design, Photo } from '../../types';

export function createFileNames(recordType: 'photo' | 'design', recordId: string) {
  return {
    fileName: `${recordType}-${recordId}.jpg`,
    thumbnailFileName: `${recordType}-${recordId}-thumbnail.jpg`,
  };
}

export function getPhotoFileNames(photo: Photo): string[] {
  return [photo.fileName, photo.thumbnailFileName];
}

export function getDesignFileNames({ result }: Design): string[] {
  return result ? [result.fileName, result.thumbnailFileName] : [];
}
