import type { ComponentType } from 'react';
import type { Offset } from '@/domain/geometry';
import type { Place } from '@/domain/place';
import type { Stroke } from '@/domain/trail/sketch';

export type StreetMapProps = {
  car: Place;
  sketch: Stroke[];
  walker: Offset | null;
  onUnavailable(): void;
};

/** Takes a picture, and resolves to its URI in the camera's cache. */
export type Shutter = { shoot(): Promise<string> };

export type ViewfinderProps = { torch: boolean; onReady(shutter: Shutter): void; onError(): void };

/** The two views that need native code. Like services, they are handed in by an entry point. */
export type Views = {
  /** Null where no street map can be shown, which leaves the plain grid. */
  StreetMap: ComponentType<StreetMapProps> | null;
  Viewfinder: ComponentType<ViewfinderProps>;
};
