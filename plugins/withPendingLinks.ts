import { withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const PENDING_LINK = 'com.baycrumb.nativemodule.PendingLink';

const END_OF_ON_CREATE = `    super.onCreate(null)
  }`;

const HANDING_INTENTS_ON = `    super.onCreate(null)
    ${PENDING_LINK}.onCreate(intent, savedInstanceState)
  }

  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    ${PENDING_LINK}.onNewIntent(intent)
  }`;

/**
 * Hands MainActivity's intents to the local module. Expo's lifecycle listeners cannot do this:
 * they never see the saved state, and they miss an intent that arrives while the app is loading.
 */
const withPendingLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const source = mod.modResults.contents;
    if (source.includes(PENDING_LINK)) return mod;
    if (!source.includes(END_OF_ON_CREATE) || source.includes('onNewIntent')) {
      throw new Error('MainActivity has changed. Update plugins/withPendingLinks.ts.');
    }
    mod.modResults.contents = source.replace(END_OF_ON_CREATE, HANDING_INTENTS_ON);
    return mod;
  });

export default withPendingLinks;
