/** On Android the router also receives Google's sign-in redirect, which names no screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes("oauthredirect") ? null : path;
}
