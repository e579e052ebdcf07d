import type { ViewCapture } from '../../src/device/viewCapture';
import type { FakeFileSystem } from '../../test/fakes/fileSystem';
import { createFakeViewCapture } from '../../test/fakes/viewCapture';

export function createBrowserViewCapture(fileSystem: FakeFileSystem): ViewCapture {
  return createFakeViewCapture(fileSystem);
}
