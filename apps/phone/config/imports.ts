import { mergeNeeds, type NativeNeeds } from "./nativeNeeds";
import { permissionReasonsIn } from "./permissionReasons";

const HEALTH_PERMISSIONS = [
  "READ_EXERCISE",
  "READ_EXERCISE_ROUTES",
  "READ_DISTANCE",
  "READ_HEART_RATE",
  "READ_STEPS",
  "READ_WEIGHT",
  "READ_HEALTH_DATA_HISTORY",
  "WRITE_EXERCISE",
  "WRITE_EXERCISE_ROUTE",
  "WRITE_DISTANCE",
];

const { NSHealthShareUsageDescription, NSHealthUpdateUsageDescription } = permissionReasonsIn("en");
const healthKitOptions = {
  NSHealthShareUsageDescription,
  NSHealthUpdateUsageDescription,
  background: false,
};

// Health Connect's plugin is left out, since it has the link to the privacy policy open the Home screen.
const healthStoreNeeds: NativeNeeds = {
  plugins: [["@kingstinct/react-native-healthkit", healthKitOptions]],
  android: { permissions: HEALTH_PERMISSIONS.map((name) => `android.permission.health.${name}`) },
};

const FORMATS = [
  {
    extension: "gpx",
    identifier: "com.topografix.gpx",
    parent: "public.xml",
    mimeType: "application/gpx+xml",
  },
  {
    extension: "tcx",
    identifier: "com.garmin.tcx",
    parent: "public.xml",
    mimeType: "application/vnd.garmin.tcx+xml",
  },
  {
    extension: "fit",
    identifier: "com.garmin.fit",
    parent: "public.data",
    mimeType: "application/vnd.ant.fit",
  },
];
// Android knows none of the three formats, so most apps hand them over as plain bytes.
const GENERAL_MIME_TYPES = ["application/octet-stream", "application/gzip", "application/zip"];

const openWithNeeds: NativeNeeds = {
  ios: {
    infoPlist: {
      // The app gets a copy, which it may read without asking for access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Activity file",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [
            ...FORMATS.map(({ identifier }) => identifier),
            "org.gnu.gnu-zip-archive",
            "public.zip-archive",
          ],
        },
      ],
      UTImportedTypeDeclarations: FORMATS.map(({ extension, identifier, parent, mimeType }) => ({
        UTTypeIdentifier: identifier,
        UTTypeConformsTo: [parent],
        UTTypeTagSpecification: {
          "public.filename-extension": [extension],
          "public.mime-type": [mimeType],
        },
      })),
    },
  },
  android: {
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [...FORMATS.map(({ mimeType }) => mimeType), ...GENERAL_MIME_TYPES].map(
          (mimeType) => ({ scheme: "content", mimeType }),
        ),
      },
    ],
  },
};

export const importsNeeds = mergeNeeds([healthStoreNeeds, openWithNeeds]);
