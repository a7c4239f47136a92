import { makeAutoObservable } from 'mobx';
import type { ConfirmationRequest, Dialogs } from '../../src/services/Dialogs';

/** FakeDialogView renders the pending request. */
export class FakeDialogs implements Dialogs {
  pendingRequest: ConfirmationRequest | null = null;
  private resolveRequest: ((isConfirmed: boolean) => void) | null = null;

  constructor() {
    makeAutoObservable(this);
  }

  requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    this.pendingRequest = request;
    return new Promise((resolve) => {
      this.resolveRequest = resolve;
    });
  }

  answerRequest(isConfirmed: boolean): void {
    this.pendingRequest = null;
    this.resolveRequest?.(isConfirmed);
  }
}
