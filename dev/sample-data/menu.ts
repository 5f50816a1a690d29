import type { MenuItemRecord } from '@balam/contract/foodBans';
import type { PurchaseItem } from '@balam/contract/purchaseItems';

export interface SampleMenuItem {
  id: string;
  name: string;
  category: string;
  price: number;
}

export const SAMPLE_MENU: SampleMenuItem[] = [
  { id: 'm11', name: 'Суп-лапша токмач', category: 'Горячее', price: 6500 },
  { id: 'm12', name: 'Азу по-татарски', category: 'Горячее', price: 11_000 },
  { id: 'm13', name: 'Котлета с пюре', category: 'Горячее', price: 9800 },
  { id: 'm17', name: 'Гречка с курицей', category: 'Горячее', price: 9500 },
  { id: 'm21', name: 'Компот', category: 'Напитки', price: 2000 },
  { id: 'm22', name: 'Чай с лимоном', category: 'Напитки', price: 1200 },
  { id: 'm23', name: 'Яблочный сок', category: 'Напитки', price: 3500 },
  { id: 'm31', name: 'Эчпочмак', category: 'Буфет', price: 4550 },
  { id: 'm32', name: 'Чак-чак с мёдом', category: 'Буфет', price: 4000 },
  { id: 'm33', name: 'Шоколадный батончик', category: 'Буфет', price: 5500 },
  { id: 'm34', name: 'Яблоко', category: 'Буфет', price: 1800 },
];

export function buildPurchaseItem({ id, name, price }: SampleMenuItem): PurchaseItem {
  return { menuItemId: id, name, qty: 1, price };
}

export function buildMenuRecord(item: SampleMenuItem, schoolId: string): MenuItemRecord {
  return { ...item, schoolId, active: true };
}
