import type { ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const BRAND_COLOR = '#002957';
const APPLICATION_ID = 'br.app.amparo';

const PURPOSES = {
  camera: 'O Amparo usa a câmera para fotografar os documentos do seu pedido.',
  photos: 'O Amparo acessa as fotos que você escolher para enviar como documentos.',
  location: 'O Amparo usa sua localização para mostrar as agências mais próximas.',
  faceId: 'O Amparo usa o Face ID para você entrar sem digitar a senha.',
  calendar: 'O Amparo usa o calendário para você anotar a data da sua perícia.',
};

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST;
const hasFirebase = Boolean(androidFirebaseFile && iosFirebaseFile);

if (process.env.EAS_BUILD_PROFILE === 'production') {
  if (!hasFirebase) {
    throw new Error('A production build needs GOOGLE_SERVICES_JSON and GOOGLE_SERVICE_INFO_PLIST.');
  }
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A production build needs an https:// address in EXPO_PUBLIC_API_URL.');
  }
}

// Prebuild fails when these plugins find no Firebase files.
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const permissionPlugins: Plugins = [
  [
    'expo-image-picker',
    {
      cameraPermission: PURPOSES.camera,
      photosPermission: PURPOSES.photos,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PURPOSES.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-local-authentication', { faceIDPermission: PURPOSES.faceId }],
  ['expo-secure-store', { faceIDPermission: PURPOSES.faceId }],
  // The system's event editor needs no permission, except on iOS 16.
  [
    'expo-calendar',
    {
      calendarPermission: PURPOSES.calendar,
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
      remindersPermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
];

const config: ExpoConfig = {
  name: 'Amparo',
  slug: 'amparo',
  scheme: 'amparo',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: hasFirebase ? iosFirebaseFile : undefined,
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      // A development build reaches Metro and the API over HTTP on the local network.
      // Android's debug manifest allows the same.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: hasFirebase ? androidFirebaseFile : undefined,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  plugins: [
    ...permissionPlugins,
    ...(hasFirebase ? firebasePlugins : []),
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: false },
        // Firebase's pods link statically from CocoaPods, and dynamically from Swift Package Manager.
        ios: { useFrameworks: hasFirebase ? 'static' : 'dynamic' },
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    '@react-native-community/datetimepicker',
    '@react-native-vector-icons/material-icons',
  ],
  // MapView crashes on Android without a key, so the app shows no map there in that case.
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
