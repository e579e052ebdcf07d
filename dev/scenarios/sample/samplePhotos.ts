import type { FileSystem } from '../../../src/device/fileSystem';
import type { Photo } from '../../../src/domain/records/photo';

export const createSamplePhotos: (fileSystem: FileSystem) => Promise<Photo[]> = async () => [];
