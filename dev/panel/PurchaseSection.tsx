import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { PURCHASE_OUTCOMES } from '../fakes/FakePurchaseGateway';
import { PanelSection, PanelSelect, type SectionProps } from './PanelSection';

export const PurchaseSection = observer(function PurchaseSection({ services }: SectionProps): ReactElement {
  const gateway = services.purchaseGateway;
  return (
    <PanelSection title="Store">
      <PanelSelect
        label="Result of a purchase"
        values={PURCHASE_OUTCOMES}
        value={gateway.state.outcome}
        onChange={(outcome) => gateway.setState({ outcome })}
      />
      <label>
        The store account owns the unlock
        <input
          type="checkbox"
          checked={gateway.state.isOwned}
          onChange={(event) => gateway.setState({ isOwned: event.target.checked })}
        />
      </label>
      <button onClick={() => gateway.approvePurchase()}>Approve a pending purchase</button>
    </PanelSection>
  );
});
