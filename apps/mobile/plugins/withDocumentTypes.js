// Lets other apps open project files and Sweet Home 3D files in Atrio. `app/+native-intent.ts` receives them.
const { CodeGenerator, withInfoPlist, withMainActivity } = require('expo/config-plugins');

const SH3D_TYPE_IDENTIFIER = 'com.eteks.sweethome3d.sh3d';
/** Android has no type for `.sh3d`, so each sender chooses one. It compares types case-sensitively. */
const ANDROID_MIME_TYPES = [
  'application/json',
  'application/octet-stream',
  'application/sweethome3d',
  'application/SweetHome3D',
  'application/zip',
];
/** In Android's patterns, `.*` stops at the first dot, so a path with an earlier dot needs its own pattern. */
const ANDROID_PATH_PATTERNS = ['json', 'sh3d'].flatMap((extension) => [
  String.raw`.*\\.${extension}`,
  String.raw`.*\\..*\\.${extension}`,
]);
/**
 * Android repeats the intent that started an activity when it recreates the activity or restarts it from the recent
 * apps. Without this reset, the file of that intent would be imported again each time.
 */
const INTENT_RESET = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`;
/**
 * React Native drops a new intent that arrives before JavaScript runs, as it does when Android has ended the app in
 * the background. As the activity's intent, it becomes the initial URL.
 */
const NEW_INTENT_HANDLER = `\
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`;

function withIosDocumentTypes(config) {
  return withInfoPlist(config, (plistConfig) => {
    Object.assign(plistConfig.modResults, {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Home design',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json', SH3D_TYPE_IDENTIFIER],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: SH3D_TYPE_IDENTIFIER,
          UTTypeDescription: 'Sweet Home 3D',
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: { 'public.filename-extension': ['sh3d'] },
        },
      ],
      // iOS then passes a copy in the app's container, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    });
    return plistConfig;
  });
}

/** A file URI is left out because it would need the storage permission. */
function createIntentFilter(data) {
  return { action: 'VIEW', category: ['DEFAULT'], data: [{ scheme: 'content' }, ...data] };
}

/** A content URI often has no file name, so one filter matches by type alone and the other by extension alone. */
function withAndroidIntentFilters(config) {
  const intentFilters = [
    createIntentFilter(ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }))),
    createIntentFilter([
      { host: '*', mimeType: '*/*' },
      ...ANDROID_PATH_PATTERNS.map((pathPattern) => ({ pathPattern })),
    ]),
  ];
  return { ...config, android: { ...config.android, intentFilters } };
}

function insertKotlinBefore(anchor, src, newSrc, tag) {
  return CodeGenerator.mergeContents({ anchor, src, newSrc, tag, offset: 0, comment: '//' }).contents;
}

function withAndroidIntentHandling(config) {
  return withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    activity.contents = insertKotlinBefore(
      /super\.onCreate\(/,
      activity.contents,
      INTENT_RESET,
      'intent-reset',
    );
    activity.contents = insertKotlinBefore(
      /fun onCreate\(/,
      activity.contents,
      NEW_INTENT_HANDLER,
      'new-intent',
    );
    return activityConfig;
  });
}

module.exports = function withDocumentTypes(config) {
  return withAndroidIntentHandling(withAndroidIntentFilters(withIosDocumentTypes(config)));
};
