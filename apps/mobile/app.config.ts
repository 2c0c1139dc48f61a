import type { ExpoConfig } from 'expo/config';

// Expo evaluates this file without compiling its imports, so it cannot read the tokens in core.
const NAVY = '#0f2a3f';
const APP_ID = 'app.racestory.owner';
const GPX_TYPE = 'com.topografix.gpx';
/** Mail and file apps rarely know GPX, and hand it over as plain XML or bytes. */
const GPX_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

const config: ExpoConfig = {
  name: 'Race Story',
  slug: 'race-story',
  scheme: 'racestory',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then copies an opened file into the app's inbox, where it can be read without a security scope.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'GPX route',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [GPX_TYPE],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE,
          UTTypeDescription: 'GPX route',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: { 'public.filename-extension': ['gpx'], 'public.mime-type': 'application/gpx+xml' },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', monochromeImage: './assets/mark.png', backgroundColor: NAVY },
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_MEDIA_LOCATION',
      'com.google.android.gms.permission.AD_ID',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-GB', themeColor: NAVY },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-av', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose your own photos and clips to add to a race story.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
