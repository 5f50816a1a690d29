import { getWeekRange } from './calendar';

it('puts a Sunday at the end of its week', () => {
  expect(getWeekRange('2025-03-09')).toEqual({ from: '2025-03-03', to: '2025-03-09' });
});
