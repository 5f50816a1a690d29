import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/common/components/ChipGroup';
import { IconButton } from '@/common/components/IconButton';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SCREEN_MARGIN } from '@/common/theme';
import { useChildSelection } from '../hooks/useChildSelection';

/** One chip for each child, followed by a button that adds another. */
export function ChildSwitcher(): ReactNode {
  const { t } = useTranslation('children');
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { linkedChildren, selectedChild, selectChild } = useChildSelection();

  return (
    <View style={styles.container}>
      <ChipGroup
        layout="scroll"
        label={t('chooseChild')}
        options={linkedChildren.map(({ id, firstName }) => ({ value: id, label: firstName }))}
        selectedValue={selectedChild?.id ?? null}
        onSelect={selectChild}
      >
        <IconButton
          icon="add"
          label={t('addChild')}
          onPress={() => navigation.navigate('AddChild')}
          style={styles.addButton}
        />
      </ChipGroup>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, paddingRight: SCREEN_MARGIN },
  addButton: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
