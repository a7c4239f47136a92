// SKELETON
export type PurchaseGateway = object;
