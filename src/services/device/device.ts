import type { View } from 'react-native';
import type { Language, PhonePlatform } from '../../../contract/guide';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the repositories use. */
export interface KeyValueStorage {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Files {
  /** Where a kept picture is now; the folder moves when iOS updates the app. */
  uriOf(name: string): string;
  /** Moves a temporary file into the picture folder, which is never backed up. */
  keep(temporaryUri: string, name: string): Promise<void>;
  listKept(): Promise<string[]>;
  /** A file that is already gone is not an error. */
  remove(uri: string): Promise<void>;
  /** Removes every picked, resized, blurred, captured or shared copy. */
  clearTemporary(): Promise<void>;
  sha256(uri: string): Promise<string>;
  freeBytes(): Promise<number>;
  /** Adds a JPEG to a form. Rejects when the file is missing. */
  attach(form: FormData, field: string, uri: string): Promise<void>;
}

export type PhotoScope = 'screenshots' | 'all';

export type PhotoPick =
  | { kind: 'picked'; temporaryUri: string }
  | { kind: 'cancelled' | 'denied' | 'failed' };

export interface Photos {
  /** Prompts only the first time. Limited access counts as allowed. */
  requestAccess(): Promise<boolean>;
  openAccessSettings(): Promise<void>;
  pick(scope: PhotoScope): Promise<PhotoPick>;
  /** Each picture shared into the app, once, the one that launched it included. */
  onSharedIn(listener: (pick: PhotoPick) => void): Unsubscribe;
}

export interface ResizedImage {
  temporaryUri: string;
  width: number;
  height: number;
  bytes: number;
}

/** Each call writes a new temporary JPEG, and rejects if it cannot. */
export interface Imaging {
  /** Upright, without metadata and never enlarged. `quality` is 0–100. */
  resize(uri: string, longSide: number, quality: number): Promise<ResizedImage>;
  /** `sigma` is in the image's pixels. */
  blur(uri: string, sigma: number): Promise<string>;
  /** Photographs a mounted view at the given size in pixels. */
  capture(
    view: View,
    pixels: { width: number; height: number },
  ): Promise<string>;
}

export type SpeechRate = 'slow' | 'normal';

export type SpeechOutcome = 'ended' | 'no_engine' | 'no_voice';

export interface Speech {
  /** Replaces what is being said, and settles when it ends or is stopped. Never rejects. */
  speak(
    text: string,
    voice: { language: Language; rate: SpeechRate },
  ): Promise<SpeechOutcome>;
  stop(): void;
  /** The way out of `no_engine`. */
  installEngine(): void;
}

export interface ScreenReader {
  isRunning(): Promise<boolean>;
  announce(text: string): void;
}

export interface Links {
  openInBrowser(url: string): Promise<void>;
  /** `kokomaru://` links that arrive while the app runs. */
  onAppLink(listener: (url: string) => void): Unsubscribe;
}

export type HapticEvent = 'pressed' | 'succeeded' | 'cautioned';

/** Everything the app needs from the phone. An entry point hands it to `App`. */
export interface Device {
  platform: PhonePlatform;
  /** The user's languages as BCP 47 tags, most preferred first. */
  preferredLocales(): string[];
  /** Applied on top of the system's text size, so phones pass 1. */
  textMultiplier: number;
  storage: KeyValueStorage;
  files: Files;
  photos: Photos;
  imaging: Imaging;
  speech: Speech;
  screenReader: ScreenReader;
  links: Links;
  /** Opens the share sheet. Backing out of it is not an error. */
  shareImage(temporaryUri: string): Promise<void>;
  haptic(event: HapticEvent): void;
  secureRandomBytes(count: number): Uint8Array;
  /** Reports the present state soon after subscribing, then each change. */
  onConnectionChange(listener: (online: boolean) => void): Unsubscribe;
  /** Android's Back. The latest listener goes first, and returns true to keep it. */
  onSystemBack(listener: () => boolean): Unsubscribe;
  /** The user has come back from another app. */
  onForeground(listener: () => void): Unsubscribe;
}
