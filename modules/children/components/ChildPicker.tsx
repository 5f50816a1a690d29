import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/common/components/BottomSheet';
import { Icon } from '@/common/components/Icon';
import { RadioRow } from '@/common/components/RadioRow';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useIsNarrow } from '@/common/hooks/useIsNarrow';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { useChildSelection } from '../hooks/useChildSelection';
import { describeSchool, getFullName } from '../utils/childText';
import { ChildAvatar } from './ChildAvatar';

/** A header button that names the selected child and opens a sheet of all children. */
export function ChildPicker(): ReactNode {
  const { t } = useTranslation('children');
  const styles = useStyles();
  const { linkedChildren, selectedChild, selectChild, getChildName } = useChildSelection();
  const isNarrow = useIsNarrow();
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedChild) return null;

  return (
    <>
      <Touchable
        aria-label={t('selectedChild', { name: getChildName(selectedChild) })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        {!isNarrow && <ChildAvatar child={selectedChild} />}
        <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
          {getChildName(selectedChild)}
        </Text>
        <Icon name="chevron-down" size="sm" />
      </Touchable>
      {isOpen && (
        <BottomSheet title={t('chooseChild')} onClose={() => setIsOpen(false)}>
          {linkedChildren.map((child) => (
            <RadioRow
              key={child.id}
              title={getFullName(child)}
              subtitle={describeSchool(child)}
              isSelected={child.id === selectedChild.id}
              onSelect={() => {
                selectChild(child.id);
                setIsOpen(false);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexShrink: 1,
    maxWidth: 176,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,

    backgroundColor: colors.card,
  },
  name: { flexShrink: 1, marginLeft: SPACING.sm },
}));
