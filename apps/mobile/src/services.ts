import type { ComponentType } from 'react';

import type { SocketHandlers, SocketOptions, TcpSocket } from './controller/sockets';
import type { Rectangle } from './domain/common/fields';
import type { FileStore } from './storage/FileStore';

/** A file in the temporary directory of the FileStore. */
export interface PickedFile {
  path: string;
  name: string;
  byteSize: number;
}

/** A JPEG or PNG file in the temporary directory of the FileStore. */
export interface RenderedImage {
  path: string;
  width: number;
  height: number;
}

export interface SocketService {
  /** True where the OS routes around a Wi-Fi network without internet access unless told otherwise. */
  readonly supportsWifiBinding: boolean;
  openSocket(options: SocketOptions & { preferWifi: boolean }, handlers: SocketHandlers): TcpSocket;
}

export interface SecureStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface PickerService {
  /** Resolves with undefined if the user cancels. */
  pickDocument(): Promise<PickedFile | undefined>;
  pickImage(source: 'camera' | 'library'): Promise<PickedFile | 'cancelled' | 'denied'>;
}

export interface ImageService {
  /**
   * Limits an image's longer edge to `maxEdge`. `crop` is in fractions from 0 to 1. The result is a JPEG, or a
   * PNG where the platform cannot fill transparent pixels with white.
   */
  resizeImage(path: string, options: { maxEdge: number; crop?: Rectangle }): Promise<RenderedImage>;
}

export interface PdfPageCaptureProps {
  path: string;
  pageIndex: number;
  maxEdge: number;
  onCapture(image: RenderedImage): void;
  onError(error: unknown): void;
}

export interface PdfService {
  getPageCount(path: string): Promise<number>;
  /** Renders one page invisibly and calls one of its callbacks once. Mount it with a new key per page. */
  PageCapture: ComponentType<PdfPageCaptureProps>;
}

export interface QrScannerProps {
  onScan(text: string): void;
  onDenied(): void;
}

/** Both methods use A4 landscape and resolve normally if the user cancels. */
export interface PrintService {
  printHtml(html: string): Promise<void>;
  sharePdf(html: string, fileName: string): Promise<void>;
}

export interface BackgroundTaskService {
  /** Keeps JavaScript running in the background. `onExpire` is called when the OS is about to end that. */
  startTask(description: string, onExpire: () => void): Promise<void>;
  stopTask(): Promise<void>;
}

export interface SystemService {
  readonly appVersion: string;
  generateId(): string;
  shareFile(path: string, mimeType: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHaptic(kind: 'selection' | 'success' | 'warning' | 'error'): void;
  /** `listener` runs synchronously for uncaught errors and unhandled rejections, before the app closes. */
  addUncaughtErrorListener(listener: (error: unknown) => void): void;
}

/** Everything that differs between a phone and a browser. The entry point supplies the implementation. */
export interface Services {
  files: FileStore;
  sockets: SocketService;
  secureStore: SecureStore;
  pickers: PickerService;
  images: ImageService;
  pdf: PdfService;
  /** A camera preview that fills its parent and requests the camera permission when mounted. */
  QrScanner: ComponentType<QrScannerProps>;
  print: PrintService;
  backgroundTask: BackgroundTaskService;
  system: SystemService;
}
