import {
  refreshLiveStatus,
  refreshWidgets,
  scheduleExpiryRefresh,
  storeSnapshot,
} from '../../modules/baycrumb-native';
import { updateEach, type Surfaces } from './surfaces';

export const phoneSurfaces: Surfaces = {
  async publish(snapshot) {
    // Everything is drawn from the stored copy. The tile reads it whenever the shade opens.
    await storeSnapshot(JSON.stringify(snapshot));
    await updateEach([refreshWidgets, refreshLiveStatus, scheduleExpiryRefresh]);
  },
};
