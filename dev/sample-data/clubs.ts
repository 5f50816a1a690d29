import type { Club, SlotRecord } from '@balam/contract/clubs';
import { shiftDate } from '@balam/contract/wallClock';
import { createRandom } from '../random.ts';
import { buildSchoolInstant } from './calendar.ts';

const SLOT_CAPACITY = 12;

export const SAMPLE_CLUBS: Club[] = [
  {
    id: 'sample-swimming',
    name: 'Плавание «Дулкын»',
    category: 'Спорт',
    ageMin: 7,
    ageMax: 16,
    address: 'ул. Чистопольская, 67',
    lat: 55.8194,
    lon: 49.1324,
    description: 'Учим плавать с нуля и ставим технику. Нужны шапочка, очки и справка от врача.',
  },
  {
    id: 'sample-chess',
    name: 'Шахматный клуб «Ладья»',
    category: 'Спорт',
    ageMin: 6,
    ageMax: 17,
    address: 'ул. Бутлерова, 7',
    lat: 55.7876,
    lon: 49.1268,
    description: 'Дебюты, задачи и турнир в последнюю субботу месяца.',
  },
  {
    id: 'sample-robotics',
    name: 'Робототехника',
    category: 'Наука',
    ageMin: 10,
    ageMax: 15,
    address: 'ул. Петербургская, 52',
    lat: 55.7802,
    lon: 49.1337,
    description: 'Собираем и программируем роботов в парах. Наборы выдаются на занятии.',
  },
  {
    id: 'sample-art',
    name: 'Изостудия «Акварель»',
    category: 'Творчество',
    ageMin: 6,
    ageMax: 12,
    address: 'ул. Карла Маркса, 57',
    lat: 55.7947,
    lon: 49.1349,
    description: 'Акварель, гуашь и графика в небольших группах.',
  },
  {
    id: 'sample-theatre',
    name: 'Театральная студия «Ёлка»',
    category: 'Творчество',
    ageMin: 8,
    ageMax: 14,
    address: 'пр. Победы, 46',
    lat: 55.7461,
    lon: 49.2085,
    description: 'Сценическая речь, движение и спектакли на русском и татарском.',
  },
];

/** About a quarter of the slots are full. */
export function generateSlots(today: string): SlotRecord[] {
  return SAMPLE_CLUBS.flatMap(({ id: clubId }) =>
    [1, 3, 6].map((dayOffset) => {
      const date = shiftDate(today, dayOffset);
      const id = `${clubId}-${date}`;
      return {
        id,
        clubId,
        startsAt: buildSchoolInstant(date, '16:00'),
        capacity: SLOT_CAPACITY,
        booked: createRandom(id).pickItem([3, 5, 8, SLOT_CAPACITY]),
      };
    }),
  );
}
