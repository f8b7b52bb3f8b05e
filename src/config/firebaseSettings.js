/** Returns the Firebase settings from the build's environment, or the names of the variables that are missing. */
export const readFirebaseSettings = () => {
  // Expo inlines a variable only where its full name is written out.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const missingSettings = Object.keys(variables).filter((name) => !variables[name]);
  if (missingSettings.length > 0) return { settings: null, missingSettings };

  const settings = {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  return { settings, missingSettings };
};
