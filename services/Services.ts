import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Point} from '../analysis/geometry';
import type {AnalyticsClient} from './AnalyticsClient';
import type {Analyzer} from './Analyzer';
import type {CameraViewfinderProps} from './CameraViewfinder';
import type {FileStore} from './FileStore';
import type {ImageRenderer} from './ImageRenderer';
import type {KeyValueStore} from './KeyValueStore';
import type {Permissions} from './Permissions';
import type {PhotoLibrary} from './PhotoLibrary';

export interface ShareSheet {
  /** uris are in the cache directory. Also resolves if the user dismisses the sheet. */
  shareFiles(uris: string[]): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Haptics {
  playTap(): void;
}

export interface TrackingIdProvider {
  /** Resolves to null if the phone provides no identifier. */
  getTrackingId(): Promise<string | null>;
}

export type PdfFontWeight = 'regular' | 'semibold';

export interface FontLoader {
  /** Resolves to the TrueType file of Inter in that weight. */
  loadPdfFont(weight: PdfFontWeight): Promise<Uint8Array>;
}

export interface LinearGradientProps {
  colors: string[];
  /** Fractions of the view's size. */
  start: Point;
  end: Point;
  style: StyleProp<ViewStyle>;
}

/** Everything that needs a phone. Each entry point builds one of these. */
export interface Services {
  analyticsClient: AnalyticsClient;
  analyzer: Analyzer;
  clipboard: Clipboard;
  fileStore: FileStore;
  fontLoader: FontLoader;
  haptics: Haptics;
  imageRenderer: ImageRenderer;
  keyValueStore: KeyValueStore;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  trackingIdProvider: TrackingIdProvider;
  CameraViewfinder: ComponentType<CameraViewfinderProps>;
  LinearGradient: ComponentType<LinearGradientProps>;
}
