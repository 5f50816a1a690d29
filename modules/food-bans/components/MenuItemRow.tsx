import type { MenuItem } from '@balam/contract/foodBans';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/common/components/SwitchRow';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useWrite } from '@/common/hooks/useWrite';
import { useSetBanMutation } from '../services/foodBansApi';
import { BanStatus } from './BanStatus';

interface Tap {
  isBanned: boolean;
  /** The row keeps at least this height, so the next one cannot move up under the finger. */
  rowHeight: number;
}

interface MenuItemRowProps {
  childId: string;
  item: MenuItem;
  onToggle: () => void;
}

export function MenuItemRow({ childId, item, onToggle }: MenuItemRowProps): ReactNode {
  const { t } = useTranslation('foodBans');
  const { formatMoney } = useFormatters();
  const isOffline = useIsOffline();
  const [setBan] = useSetBanMutation();
  const [lastTap, setLastTap] = useState<Tap>();
  const heightRef = useRef(0);
  const { id, name, price, active, ban } = item;
  const { sendWrite, isSending } = useWrite({ isApplied: lastTap?.isBanned === (ban !== null) });

  async function toggleBan(isBanned: boolean): Promise<void> {
    setLastTap({ isBanned, rowHeight: heightRef.current });
    onToggle();
    await sendWrite(() => setBan({ childId, menuItemId: id, isBanned }).unwrap());
  }

  return (
    <View
      style={{ minHeight: lastTap?.rowHeight }}
      onLayout={({ nativeEvent }) => {
        heightRef.current = nativeEvent.layout.height;
      }}
    >
      <SwitchRow
        title={name}
        subtitle={active ? formatMoney(price) : t('inactive')}
        isOn={ban !== null}
        isDisabled={isOffline || (!active && !ban)}
        isBusy={isSending}
        onChange={toggleBan}
      >
        <BanStatus item={item} />
      </SwitchRow>
    </View>
  );
}
