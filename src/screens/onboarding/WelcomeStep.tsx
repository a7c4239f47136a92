import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../stores/useStores';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FeatureList } from '../../ui/FeatureList';
import { Hero } from '../../ui/Hero';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import type { StepProps } from './StepProps';

export const WelcomeStep = observer(function WelcomeStep({ onNext }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasBackups = useStores().backups.backups.length > 0;
  const restoreAction = {
    label: t('onboarding.welcome.restore'),
    onPress: () => navigation.navigate('Backups'),
  };

  return (
    <Screen
      footer={
        <Column gap="xs" shouldFill>
          <Button label={t('onboarding.welcome.start')} onPress={onNext} />
          {!hasBackups && <Button {...restoreAction} variant="plain" size="medium" />}
        </Column>
      }
    >
      <ScreenScrollView style={{ marginTop: insets.top }} contentContainerStyle={styles.content}>
        {hasBackups && (
          <Banner
            icon={CloudCheck}
            tone="accent"
            title={t('onboarding.welcome.backupFoundTitle')}
            message={t('onboarding.welcome.backupFoundMessage')}
            action={restoreAction}
          />
        )}
        <Hero illustration="notebook" title={t('common.appName')} message={t('onboarding.welcome.title')} />
        <FeatureList
          features={[
            {
              icon: ShieldCheck,
              title: t('onboarding.welcome.privacyTitle'),
              message: t('onboarding.welcome.privacyMessage'),
            },
            {
              icon: BookOpen,
              title: t('onboarding.welcome.briefingTitle'),
              message: t('onboarding.welcome.briefingMessage'),
            },
            {
              icon: PenLine,
              title: t('onboarding.welcome.noteTitle'),
              message: t('onboarding.welcome.noteMessage'),
            },
          ]}
        />
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
