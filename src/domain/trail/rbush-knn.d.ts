declare module 'rbush-knn' {
  import type RBush from 'rbush';

  /** The items whose boxes are nearest to a point, nearest first. */
  export default function knn<T>(
    tree: RBush<T>,
    x: number,
    y: number,
    count?: number,
    filter?: (item: T) => boolean,
    maxDistance?: number,
  ): T[];
}
