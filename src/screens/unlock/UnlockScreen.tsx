import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_ACTIVE_STUDENT_LIMIT } from '../../domain/studentLimit';
import type { PurchaseStatus } from '../../stores/PurchaseStore';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FeatureList } from '../../ui/FeatureList';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';

const NOTICE_ICONS = {
  pending: Hourglass,
  unreachable: WifiOff,
  failed: CircleAlert,
  nothingToRestore: SearchX,
};

type NoticeStatus = keyof typeof NOTICE_ICONS;

function isNoticeStatus(status: PurchaseStatus): status is NoticeStatus {
  return status in NOTICE_ICONS;
}

function PurchaseNotice({ status }: { status: NoticeStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="alert">
      <Banner
        icon={NOTICE_ICONS[status]}
        title={t(`unlock.notices.${status}.title`)}
        message={t(`unlock.notices.${status}.message`)}
      />
    </Column>
  );
}

const PurchaseButtons = observer(function PurchaseButtons(): ReactElement {
  const { t } = useTranslation();
  const { purchase } = useStores();
  const { status, displayPrice } = purchase;
  const purchaseLabel = displayPrice ? t('unlock.buyForPrice', { price: displayPrice }) : t('unlock.buy');

  return (
    <Column gap="xs" shouldFill>
      {status === 'unreachable' ? (
        <Button label={t('common.retry')} onPress={() => purchase.loadPrice()} />
      ) : (
        <Button
          label={purchaseLabel}
          isBusy={status === 'purchasing' || displayPrice === null}
          isDisabled={status === 'restoring' || displayPrice === null}
          onPress={() => purchase.purchaseUnlock()}
        />
      )}
      <Button
        label={t('unlock.restore')}
        variant="plain"
        size="medium"
        isBusy={status === 'restoring'}
        isDisabled={status === 'purchasing'}
        onPress={() => purchase.restoreUnlock()}
      />
    </Column>
  );
});

export const UnlockScreen = observer(function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { purchase, toasts } = useStores();
  const noticeStatus = isNoticeStatus(purchase.status) ? purchase.status : null;

  useEffect(() => void purchase.loadPrice(), [purchase]);
  useEffect(
    () =>
      when(
        () => purchase.isUnlocked,
        () => {
          toasts.showSuccess(t('unlock.success'));
          if (navigation.isFocused()) navigation.goBack();
        },
      ),
    [navigation, purchase, t, toasts],
  );

  return (
    <Screen header={{ navigationButton: 'close' }} footer={<PurchaseButtons />}>
      {/* A new key resets the scroll offset, so that the notice is visible. */}
      <ScreenScrollView key={noticeStatus}>
        {noticeStatus && <PurchaseNotice status={noticeStatus} />}
        <Hero
          illustration="key"
          title={t('unlock.title')}
          message={t('unlock.message', { limit: FREE_ACTIVE_STUDENT_LIMIT })}
        />
        <FeatureList
          features={[
            { icon: UsersRound, title: t('unlock.unlimitedTitle'), message: t('unlock.unlimitedMessage') },
            { icon: BadgeCheck, title: t('unlock.oneTimeTitle'), message: t('unlock.oneTimeMessage') },
            { icon: NotebookPen, title: t('unlock.safeTitle'), message: t('unlock.safeMessage') },
          ]}
        />
      </ScreenScrollView>
    </Screen>
  );
});
