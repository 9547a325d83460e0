import AsyncStorage from "@react-native-async-storage/async-storage";
import { type FirebaseOptions, initializeApp } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";
import { getFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";

import type { FirebaseParts } from "../services/cloud";

// The SDK's React Native build exports this, but its types leave it out.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function connectFirebase(options: FirebaseOptions): FirebaseParts {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
