import type { Language } from '@balam/contract/primitives';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useLanguage } from '@/common/hooks/useLanguage';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { ChipGroup } from './ChipGroup';

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ru', label: 'Русский' },
  { value: 'tt', label: 'Татарча' },
  { value: 'en', label: 'English' },
];

export function LanguagePicker({ layout }: { layout?: 'center' }): ReactNode {
  const { t, i18n } = useTranslation();
  const { keyValueStorage } = useDeviceServices();
  const language = useLanguage();

  async function selectLanguage(selectedLanguage: Language): Promise<void> {
    await i18n.changeLanguage(selectedLanguage);
    await keyValueStorage.setItem(STORAGE_KEYS.language, selectedLanguage);
  }

  return (
    <ChipGroup
      label={t('language')}
      layout={layout}
      options={LANGUAGE_OPTIONS}
      selectedValue={language}
      onSelect={selectLanguage}
    />
  );
}
