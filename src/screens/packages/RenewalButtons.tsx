import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PackageBalance } from '../../domain/packageCredit';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';

export function RenewalButtons({
  balance,
  isSmall,
}: {
  balance: PackageBalance;
  isSmall?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { studentId, isRenewalDue } = balance;
  const sizeProps = { size: isSmall ? 'small' : 'large', shouldFill: !isSmall } as const;

  return (
    <Row shouldWrap>
      <Button
        {...sizeProps}
        label={t('packages.message')}
        accessibilityLabel={t('packages.renewalMessage')}
        icon={MessageCircle}
        variant="secondary"
        onPress={() => navigation.navigate('MessagePreview', { kind: 'renewal', studentId })}
      />
      <Button
        {...sizeProps}
        label={t('packages.renew')}
        icon={RefreshCw}
        variant={isRenewalDue && !isSmall ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('PackageForm', { studentId })}
      />
    </Row>
  );
}
