import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";
import { Platform } from "react-native";

import type { Cloud } from "../services/cloud";

const redirectUri = "app.daysheaf:/oauthredirect";

export function googleSignIn(): Cloud["googleIdToken"] {
  const clientId =
    Platform.OS === "ios"
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  if (!clientId) return undefined;
  return async () => {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ["openid", "email", "profile"],
    });
    const result = await request.promptAsync(discovery);
    if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
    if (result.type !== "success") return null;
    const extraParams = { code_verifier: request.codeVerifier ?? "" };
    const { idToken } = await exchangeCodeAsync(
      { clientId, redirectUri, code: result.params.code ?? "", extraParams },
      discovery,
    );
    return idToken ?? null;
  };
}
