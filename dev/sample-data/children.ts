import type { ChildRecord, SchoolRecord } from '@balam/contract/children';

export const SAMPLE_PHONE = '+7 900 000-00-01';

export const SAMPLE_SCHOOL: SchoolRecord = {
  id: 'sample-school',
  name: 'Гимназия № 7',
  timeZone: 'Europe/Moscow',
};

/** The school to which the simulator transfers a child. */
export const SECOND_SAMPLE_SCHOOL: SchoolRecord = {
  ...SAMPLE_SCHOOL,
  id: 'sample-school-2',
  name: 'Лицей № 2',
};

const COMMON_FIELDS = {
  schoolId: SAMPLE_SCHOOL.id,
  openingBalances: { wallet: 30_000, transport: 25_000 },
};

export const SAMPLE_CHILDREN: [ChildRecord, ...ChildRecord[]] = [
  {
    ...COMMON_FIELDS,
    id: 'sample-aliya',
    cardNumber: '9643000012345678',
    firstName: 'Алия',
    lastName: 'Сафина',
    birthDate: '2015-03-04',
    className: '5Б',
  },
  {
    ...COMMON_FIELDS,
    id: 'sample-timur',
    cardNumber: '9643000087654321',
    firstName: 'Тимур',
    lastName: 'Сафин',
    birthDate: '2018-09-12',
    className: '2А',
  },
  {
    ...COMMON_FIELDS,
    id: 'sample-maria',
    cardNumber: '9643000011223344',
    firstName: 'Мария',
    lastName: 'Орлова',
    birthDate: '2011-11-23',
    className: '9В',
  },
];
