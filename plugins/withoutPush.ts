import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets and expo-notifications both add the push entitlement. Reminders are all local. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
