import {
  AndroidConfig,
  withAndroidStyles,
  withGradleProperties,
  withMainActivity,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const ASYNC_STORAGE_SIZE_MB = 200;
const ON_CREATE_CALL = 'super.onCreate(null)';
const DISABLE_RECENTS_SCREENSHOT =
  'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** The default total of 6 MB is too small for the offline cache of a large practice. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

/** The date and time dialogs and the text selection handles are teal without it. */
export const withPrimaryAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });

/** Android captures the app switcher's thumbnail before JavaScript can draw an overlay. */
export const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ON_CREATE_CALL)) {
      throw new Error(`MainActivity does not contain "${ON_CREATE_CALL}".`);
    }
    if (!contents.includes(DISABLE_RECENTS_SCREENSHOT)) {
      activityConfig.modResults.contents = contents.replace(
        ON_CREATE_CALL,
        `${ON_CREATE_CALL}\n    ${DISABLE_RECENTS_SCREENSHOT}`,
      );
    }
    return activityConfig;
  });
