// SKELETON
export class FakePurchaseGateway {
  state = {};
}
