// SKELETON
export class FakePhotoPicker {
  state = {};
}
