import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FeatureList } from '../../ui/FeatureList';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';

const PRIVACY_POINTS = [
  ['device', Smartphone],
  ['calendar', CalendarDays],
  ['voice', Mic],
  ['backups', Cloud],
  ['sharing', Send],
  ['purchase', CreditCard],
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={{ title: t('settings.privacy.title') }}>
      <ScreenScrollView>
        <Hero
          illustration="shield"
          title={t('settings.privacy.heading')}
          message={t('settings.privacy.message')}
        />
        <FeatureList
          features={PRIVACY_POINTS.map(([key, icon]) => ({
            icon,
            title: t(`settings.privacy.points.${key}.title`),
            message: t(`settings.privacy.points.${key}.message`),
          }))}
        />
      </ScreenScrollView>
    </Screen>
  );
}
