import ImagePlus from 'lucide-react-native/icons/image-plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLOR_SCHEME_PREFERENCES, THEME_NAMES } from '../../domain/appearance';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Cover } from '../../ui/cover/Cover';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Row } from '../../ui/Stack';
import { radius } from '../../ui/theme/tokens';
import { ThemeTile, ThemeTileSpacer } from './ThemeTile';
import { useUpdateSettings } from './useUpdateSettings';

const CoverPhotoButtons = observer(function CoverPhotoButtons(): ReactElement {
  const { t } = useTranslation();
  const { services, coverPhoto, toasts } = useStores();
  const { dataUri } = coverPhoto;

  const choosePhoto = useAsyncAction(async () => {
    const pickedUri = await services.photoPicker.pickPhoto();
    if (pickedUri !== null) await coverPhoto.setPhoto(pickedUri);
  }, t('settings.appearance.photoFailed'));

  const removePhoto = useAsyncAction(async () => {
    await coverPhoto.setPhoto(null);
    toasts.showUndo(t('settings.appearance.photoRemoved'), () => coverPhoto.setPhoto(dataUri));
  });

  return (
    <Row shouldWrap>
      <Button
        label={dataUri ? t('settings.appearance.changePhoto') : t('settings.appearance.choosePhoto')}
        icon={ImagePlus}
        variant="secondary"
        isBusy={choosePhoto.isRunning}
        onPress={choosePhoto.run}
        shouldFill
      />
      {dataUri !== null && (
        <Button
          label={t('settings.appearance.removePhoto')}
          variant="plain"
          onPress={removePhoto.run}
          shouldFill
        />
      )}
    </Row>
  );
});

export const AppearanceScreen = observer(function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { values } = useStores().settings;
  const updateSettings = useUpdateSettings();

  return (
    <Screen header={{ title: t('settings.appearance.title') }}>
      <ScreenScrollView>
        <SegmentedControl
          label={t('settings.appearance.colorScheme')}
          options={COLOR_SCHEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.appearance.colorSchemes.${value}`),
          }))}
          value={values.colorScheme}
          onChange={(colorScheme) => updateSettings({ colorScheme })}
        />
        <SectionHeading title={t('settings.appearance.theme')} />
        <Row role="radiogroup" aria-label={t('settings.appearance.theme')} shouldWrap>
          {THEME_NAMES.map((themeName) => (
            <ThemeTile
              key={themeName}
              themeName={themeName}
              isSelected={themeName === values.themeName}
              onPress={() => updateSettings({ themeName })}
            />
          ))}
          <ThemeTileSpacer />
        </Row>
        <SectionHeading title={t('settings.appearance.coverPhoto')} />
        <View style={styles.cover}>
          <Cover />
        </View>
        <CoverPhotoButtons />
      </ScreenScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ cover: { height: 170, borderRadius: radius.card, overflow: 'hidden' } });
