export type Entitlement = { productId: string; active: boolean; expiresAt: number | null };

export function grants(entitlement: Entitlement | null, now: number): boolean {
  return entitlement !== null && entitlement.active && now < (entitlement.expiresAt ?? Infinity);
}
