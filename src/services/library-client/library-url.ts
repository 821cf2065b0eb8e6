/** Expo inlines the variable when it bundles. app.config.ts refuses a release without HTTPS. */
export function getLibraryUrl(): string {
  const libraryUrl = process.env.EXPO_PUBLIC_LIBRARY_URL;
  if (!libraryUrl) throw new Error('EXPO_PUBLIC_LIBRARY_URL must be the library server address');
  return libraryUrl;
}
