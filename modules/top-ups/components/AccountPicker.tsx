import type { Child } from '@balam/contract/children';
import { accountKindSchema, type AccountKind } from '@balam/contract/primitives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/common/components/Icon';
import { IconBadge } from '@/common/components/IconBadge';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { CARD_SHADOW, createStylesHook, RADII, SPACING } from '@/common/theme';

interface AccountPickerProps {
  balances: Child['balances'];
  selectedKind: AccountKind;
  onSelect: (kind: AccountKind) => void;
}

export function AccountPicker({ balances, selectedKind, onSelect }: AccountPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();

  return (
    <View role="radiogroup" style={styles.row}>
      {accountKindSchema.options.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === selectedKind}
          onPress={() => onSelect(kind)}
          style={[styles.option, kind === selectedKind && styles.selected]}
        >
          <View style={styles.icons}>
            <IconBadge icon={kind === 'wallet' ? 'wallet' : 'bus'} />
            {kind === selectedKind && <Icon name="checkmark-circle" color="primary" />}
          </View>
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {t(`accounts.${kind}`)}
          </Text>
          <Text variant="detail" color="secondaryText">
            {formatMoney(balances[kind])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  option: {
    flex: 1,
    padding: SPACING.lg,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  selected: { borderColor: colors.primary },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
}));
