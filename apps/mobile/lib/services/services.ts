import type { ArSession } from './arSession';
import type { AssetReader } from './assetReader';
import type { Camera } from './camera';
import type { FilePicker } from './filePicker';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { LocationProvider } from './locationProvider';
import type { PdfPrinter } from './pdfPrinter';
import type { PhotoLibrary } from './photoLibrary';
import type { ProjectRepository } from './projectRepository';
import type { SceneRecorder } from './sceneRecorder';
import type { SettingsStorage } from './settingsStorage';
import type { ShareSheet } from './shareSheet';
import type { SystemSettings } from './systemSettings';
import type { ThumbnailCache } from './thumbnailCache';
import type { ViewCapture } from './viewCapture';

/** The device capabilities that the entry point passes to the app. */
export interface Services {
  arSession: ArSession;
  assetReader: AssetReader;
  camera: Camera;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  imagePicker: ImagePicker;
  locationProvider: LocationProvider;
  pdfPrinter: PdfPrinter;
  photoLibrary: PhotoLibrary;
  projectRepository: ProjectRepository;
  sceneRecorder: SceneRecorder;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  thumbnailCache: ThumbnailCache;
  viewCapture: ViewCapture;
}
