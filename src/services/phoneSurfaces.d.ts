import type { Surfaces } from './surfaces';

/** The bundler picks phoneSurfaces.ios.ts or phoneSurfaces.android.ts. */
export declare const phoneSurfaces: Surfaces;
