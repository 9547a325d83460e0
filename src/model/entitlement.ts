export type Entitlement = { productId: string; active: boolean; expiresAt: number | null };
