import type { Watch } from './watch';

/** Errors that nothing caught, reported just before React Native deals with them as usual. */
export type Crashes = { watch: Watch<unknown> };

export const phoneCrashes: Crashes = {
  watch(listener) {
    const usualHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      usualHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(usualHandler);
  },
};
