import type { PurchaseGateway } from '../services/PurchaseGateway';

// SKELETON
export const nativePurchaseGateway = {} as PurchaseGateway;
